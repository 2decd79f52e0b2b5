import { compact } from 'es-toolkit';

/** At most 4 bytes each in UTF-8, which leaves room for a suffix within the 255-byte limit of file systems. */
const MAX_DESCRIPTION_CODE_POINTS = 50;

/** Everything except letters, digits and "-". */
const UNSAFE_CHARACTERS = /[^\p{L}\p{N}-]+/gu;

/**
 * Returns a name that is safe on every file system and in a ZIP. descriptionParts can hold any user text and
 * are shortened as needed; suffix is trusted, ends with the extension and is kept whole.
 */
export function buildFileName(descriptionParts: string[], suffix: string): string {
  const safeParts = descriptionParts.map((part) =>
    compact(part.normalize('NFKC').split(UNSAFE_CHARACTERS)).join('-'),
  );
  const description = Array.from(compact(safeParts).join('_')).slice(0, MAX_DESCRIPTION_CODE_POINTS).join('');
  return compact([description.replace(/^[-_]+|[-_]+$/g, ''), suffix]).join('_');
}
