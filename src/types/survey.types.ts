import { z } from 'zod';
import { createRangeSchema, idSchema, timestampSchema } from './common.types';
import { signalPayloadSchema } from './signal.types';
import { targetFieldsSchema } from './target.types';

/** Two surveys of this size are the most records that a PDF takes. */
export const MAX_SURVEY_POINT_COUNT = 250;
export const SURVEY_NAME_MAX_LENGTH = 100;
export const THRESHOLD_RANGE_DBM = { min: -140, max: -44 };
export const DEFAULT_THRESHOLD_DBM = -95;

/** The values of the cell that the survey judges, which is the LTE anchor when isAnchor. */
const pointMeasurementSchema = signalPayloadSchema
  .pick({ rsrp: true, rat: true, band: true, carrier: true })
  .extend({ recordId: idSchema, isAnchor: z.boolean(), phoneModel: z.string() });
export type PointMeasurement = z.infer<typeof pointMeasurementSchema>;

const surveyPointSchema = targetFieldsSchema
  .omit({ note: true })
  .extend({ targetId: idSchema, measurement: pointMeasurementSchema.nullable() });
export type SurveyPoint = z.infer<typeof surveyPointSchema>;

export const surveySchema = z.object({
  id: idSchema,
  building: targetFieldsSchema.shape.building,
  name: z.string().trim().min(1).max(SURVEY_NAME_MAX_LENGTH),
  startedAt: timestampSchema,
  thresholdDbm: createRangeSchema(THRESHOLD_RANGE_DBM),
  /** In walking order. */
  targetIds: z.array(idSchema).max(MAX_SURVEY_POINT_COUNT),
  /** The point to measure next. Null after the last point. */
  currentTargetId: idSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
  /** The points as they stood at finishedAt, so that later changes to targets do not alter the result. */
  finalPoints: z.array(surveyPointSchema).max(MAX_SURVEY_POINT_COUNT).nullable(),
});
export type Survey = z.infer<typeof surveySchema>;

export type SurveyFields = Pick<Survey, 'building' | 'name' | 'thresholdDbm' | 'targetIds'>;
