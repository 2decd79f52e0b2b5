import { range } from 'es-toolkit';
import { getLocalizer, type Localizer } from '@/lib/format/localizer';
import { parseFloorLevel } from '@/lib/targets/compareFloors';
import { filterByBuilding, getTargetKey } from '@/lib/targets/findTargets';
import { LANGUAGES } from '@/types/settings.types';
import type { Target, TargetFields } from '@/types/target.types';
import type { PointsRequest } from './pointsFormSchema';

export interface PointsPlan {
  newPoints: TargetFields[];
  existingCount: number;
}

/** Reuses the spelling of an existing building and its floors, and leaves out points that exist in any language. */
export function planPoints(
  { building, floorLevels, pointsPerFloor }: PointsRequest,
  targets: readonly Target[],
  localizer: Localizer,
): PointsPlan {
  const buildingTargets = filterByBuilding(targets, building);
  const existingKeys = new Set(buildingTargets.map(getTargetKey));

  const newPoints = floorLevels.flatMap((level) => {
    const floor =
      buildingTargets.find((target) => parseFloorLevel(target.floor) === level)?.floor ??
      formatFloorLevel(level, localizer);
    const buildPoint = (number: number, { t }: Localizer): TargetFields => ({
      building: buildingTargets.at(-1)?.building ?? building,
      floor,
      location: t('surveys.pointName', { number }),
      equipment: '',
      note: null,
    });

    return range(1, pointsPerFloor + 1)
      .filter(
        (number) =>
          !LANGUAGES.some((language) =>
            existingKeys.has(getTargetKey(buildPoint(number, getLocalizer(language)))),
          ),
      )
      .map((number) => buildPoint(number, localizer));
  });
  return { newPoints, existingCount: floorLevels.length * pointsPerFloor - newPoints.length };
}

function formatFloorLevel(level: number, { t }: Localizer): string {
  if (level === 0) return t('surveys.addPoints.groundFloorName');
  return level < 0 ? `B${-level}` : String(level);
}
