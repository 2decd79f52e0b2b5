import { compareNames, normalizeName } from '@/lib/format/text';

/** Ground floor names in the five languages. */
const GROUND_FLOOR_NAMES = ['g', 'gf', 'ground', 'pb', 'planta baja', 't', 'térreo', 'terreo', 'dasar'];

/** B2, B2F, -2 or 地下2階 */
const BASEMENT_PATTERN = /^(?:b-?|[-−–ー]|地下) ?(\d+) ?[f階]?$/;
/** 2, 2F, L2 or 2階 */
const UPPER_FLOOR_PATTERN = /^[lf]? ?(\d+) ?[f階]?$/;

/** Returns the height of floor in storeys, negative for a basement, or null for any other name. */
export function parseFloorLevel(floor: string): number | null {
  const name = normalizeName(floor);
  if (GROUND_FLOOR_NAMES.includes(name)) return 0;

  const basementNumber = BASEMENT_PATTERN.exec(name)?.[1];
  if (basementNumber) return 0 - Number(basementNumber);

  const floorNumber = UPPER_FLOOR_PATTERN.exec(name)?.[1];
  return floorNumber ? Number(floorNumber) : null;
}

/** Lowest first: B2, B1, G, 1, 2, 10, then other names. */
export function compareFloors(first: string, second: string): number {
  const firstLevel = parseFloorLevel(first) ?? Infinity;
  const secondLevel = parseFloorLevel(second) ?? Infinity;
  return firstLevel === secondLevel ? compareNames(first, second) : Math.sign(firstLevel - secondLevel);
}
