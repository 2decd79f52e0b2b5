import { groups } from 'd3-array';
import { compareNames, normalizeName } from '@/lib/format/text';
import type { TargetName } from '@/types/target.types';
import { compareFloors } from './compareFloors';

interface NamedGroup<Item> {
  name: string;
  items: Item[];
}

/** A group takes the spelling of its last item, which is the oldest in a list sorted newest first. */
function groupByName<Item>(items: readonly Item[], getName: (item: Item) => string): NamedGroup<Item>[] {
  return groups(items, (item) => normalizeName(getName(item))).map(([, groupItems]) => ({
    name: groupItems.map(getName).at(-1) ?? '',
    items: groupItems,
  }));
}

/** Lowest floor first. Within a floor, items keep their order. */
export function groupByFloor<Item extends { floor: string }>(items: readonly Item[]): NamedGroup<Item>[] {
  return groupByName(items, (item) => item.floor).sort((first, second) =>
    compareFloors(first.name, second.name),
  );
}

/** Buildings by name, then floors from the lowest, then targets by location and equipment. */
export function groupTargets<Item extends TargetName>(
  targets: readonly Item[],
): { name: string; floors: NamedGroup<Item>[] }[] {
  return groupByBuilding(targets).map(({ name, items }) => ({
    name,
    floors: groupByFloor(items).map((floor) => ({ ...floor, items: floor.items.sort(comparePositions) })),
  }));
}

/** Returns targets in the order of groupTargets. */
export function sortTargets<Item extends TargetName>(targets: readonly Item[]): Item[] {
  return groupTargets(targets).flatMap(({ floors }) => floors.flatMap(({ items }) => items));
}

export function listBuildings(targets: readonly TargetName[]): string[] {
  return groupByBuilding(targets).map(({ name }) => name);
}

function groupByBuilding<Item extends TargetName>(targets: readonly Item[]): NamedGroup<Item>[] {
  return groupByName(targets, (target) => target.building).sort((first, second) =>
    compareNames(first.name, second.name),
  );
}

function comparePositions(first: TargetName, second: TargetName): number {
  return compareNames(first.location, second.location) || compareNames(first.equipment, second.equipment);
}
