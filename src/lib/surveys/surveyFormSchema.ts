import { z } from 'zod';
import { createNumberInputSchema, createTextInputSchema } from '@/lib/format/inputSchemas';
import type { Localizer } from '@/lib/format/localizer';
import { MAX_SURVEY_POINT_COUNT, SURVEY_NAME_MAX_LENGTH, THRESHOLD_RANGE_DBM } from '@/types/survey.types';

/** RSRP is always negative, and technicians often leave out its sign. */
function addMissingMinusSign(text: string): string {
  return text.replace(/^\s*(?=[0-9０-９])/, '-');
}

export function createSurveyFormSchema(localizer: Localizer) {
  const { t } = localizer;
  const pointCountMessage = t('surveys.form.pointCountRange', { limit: MAX_SURVEY_POINT_COUNT });
  return z.object({
    name: createTextInputSchema(SURVEY_NAME_MAX_LENGTH, localizer).min(1, t('surveys.form.nameRequired')),
    thresholdDbm: z
      .string()
      .transform(addMissingMinusSign)
      .pipe(createNumberInputSchema({ range: THRESHOLD_RANGE_DBM, unit: 'dBm', isInteger: true }, localizer)),
    targetIds: z.array(z.string()).min(1, pointCountMessage).max(MAX_SURVEY_POINT_COUNT, pointCountMessage),
  });
}
