import { normalizeName, normalizeSearchText } from '@/lib/format/text';
import type { Target, TargetName } from '@/types/target.types';

/** Every word of query must occur in some field. Case, accents and character width are ignored. */
export function searchTargets(targets: readonly Target[], query: string): readonly Target[] {
  if (query.trim() === '') return targets;

  const words = normalizeSearchText(query).split(' ');
  return targets.filter(({ building, floor, location, equipment, note }) => {
    const text = normalizeSearchText([building, floor, location, equipment, note].join(' '));
    return words.every((word) => text.includes(word));
  });
}

export function filterByBuilding<Item extends { building: string }>(
  items: readonly Item[],
  building: string,
): Item[] {
  const buildingKey = normalizeName(building);
  return items.filter((item) => normalizeName(item.building) === buildingKey);
}

/** Two targets with the same key are duplicates. */
export function getTargetKey({ building, floor, location, equipment }: TargetName): string {
  return [building, floor, location, equipment].map(normalizeName).join('\n');
}
