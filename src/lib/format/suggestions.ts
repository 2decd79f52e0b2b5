import { normalizeName, normalizeSearchText } from './text';

const MAX_SUGGESTION_COUNT = 12;

/** Returns the suggestions that contain text, or none once text equals one of them. */
export function filterSuggestions(suggestions: string[], text: string): string[] {
  if (suggestions.map(normalizeName).includes(normalizeName(text))) return [];
  const query = normalizeSearchText(text);
  return suggestions
    .filter((suggestion) => normalizeSearchText(suggestion).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
