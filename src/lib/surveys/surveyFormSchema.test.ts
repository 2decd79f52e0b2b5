import { getLocalizer } from '@/lib/format/localizer';
import { createSurveyFormSchema } from './surveyFormSchema';

const thresholdSchema = createSurveyFormSchema(getLocalizer('en')).shape.thresholdDbm;

test.each(['-85', '85', ' ８５ ', '-85,0'])('reads the threshold "%s" as -85 dBm', (text) => {
  expect(thresholdSchema.parse(text)).toBe(-85);
});

test.each(['-141', '-43', '-85.5'])('refuses the threshold "%s" with the range', (text) => {
  expect(thresholdSchema.safeParse(text).error?.issues[0]?.message).toBe(
    'Enter a whole number from -140 to -44 dBm.',
  );
});
