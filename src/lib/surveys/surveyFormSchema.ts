import { z } from 'zod';
import { createNumberInputSchema, createTextInputSchema } from '@/lib/format/inputSchemas';
import type { Localizer } from '@/lib/format/localizer';
import { MAX_SURVEY_POINT_COUNT, SURVEY_NAME_MAX_LENGTH, THRESHOLD_RANGE_DBM } from '@/types/survey.types';

export function createSurveyFormSchema(localizer: Localizer) {
  const { t } = localizer;
  const pointCountMessage = t('surveys.form.pointCountRange', { limit: MAX_SURVEY_POINT_COUNT });
  return z.object({
    name: createTextInputSchema(SURVEY_NAME_MAX_LENGTH, localizer).min(1, t('surveys.form.nameRequired')),
    thresholdDbm: createNumberInputSchema(
      { range: THRESHOLD_RANGE_DBM, unit: 'dBm', isInteger: true },
      localizer,
    ),
    targetIds: z.array(z.string()).min(1, pointCountMessage).max(MAX_SURVEY_POINT_COUNT, pointCountMessage),
  });
}
