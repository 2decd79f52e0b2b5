import { range } from 'es-toolkit';
import { z } from 'zod';
import { createNumberInputSchema } from '@/lib/format/inputSchemas';
import type { Localizer } from '@/lib/format/localizer';
import { parseFloorLevel } from '@/lib/targets/compareFloors';
import { createTargetFormSchema } from '@/lib/targets/targetFormSchema';
import { MAX_SURVEY_POINT_COUNT } from '@/types/survey.types';

const MAX_FLOOR_LEVEL = 200;

export interface PointsRequest {
  building: string;
  /** Lowest first. Basements are negative. */
  floorLevels: number[];
  pointsPerFloor: number;
}

export function createPointsFormSchema(localizer: Localizer) {
  const { t } = localizer;
  const floorSchema = z.string().transform((text, context) => {
    const level = parseFloorLevel(text);
    if (level !== null && Math.abs(level) <= MAX_FLOOR_LEVEL) return level;
    context.addIssue(t('surveys.addPoints.invalidFloor', { limit: MAX_FLOOR_LEVEL }));
    return z.NEVER;
  });

  return z
    .object({
      building: createTargetFormSchema(localizer).shape.building,
      firstFloor: floorSchema,
      lastFloor: floorSchema,
      hasGroundFloor: z.boolean(),
      pointsPerFloor: createNumberInputSchema(
        { range: { min: 1, max: MAX_SURVEY_POINT_COUNT }, isInteger: true },
        localizer,
      ),
    })
    .transform(
      ({ building, firstFloor, lastFloor, hasGroundFloor, pointsPerFloor }, context): PointsRequest => {
        const floorLevels = listFloorLevels(firstFloor, lastFloor, hasGroundFloor);
        const total = floorLevels.length * pointsPerFloor;
        if (total > MAX_SURVEY_POINT_COUNT) {
          context.addIssue({
            code: 'custom',
            path: ['pointsPerFloor'],
            message: t('surveys.addPoints.tooMany', { total, limit: MAX_SURVEY_POINT_COUNT }),
          });
        }
        return { building, floorLevels, pointsPerFloor };
      },
    );
}

/** In many countries floor 1 is directly above B1, so level 0 is included only on request or as an end. */
function listFloorLevels(firstLevel: number, lastLevel: number, hasGroundFloor: boolean): number[] {
  const includesZero = hasGroundFloor || firstLevel === 0 || lastLevel === 0;
  return range(Math.min(firstLevel, lastLevel), Math.max(firstLevel, lastLevel) + 1).filter(
    (level) => level !== 0 || includesZero,
  );
}
