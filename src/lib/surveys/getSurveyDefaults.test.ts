import { getLocalizer } from '@/lib/format/localizer';
import { buildSurvey } from '@dev/data/builders';
import { getSurveyDefaults } from './getSurveyDefaults';

const { t } = getLocalizer('en');

test('a first survey covers the whole building at -95 dBm', () => {
  expect(getSurveyDefaults(['a', 'b'], [], t)).toEqual({
    name: 'Before install',
    thresholdDbm: -95,
    targetIds: ['a', 'b'],
  });
});

test("a second survey repeats the first one's remaining points and threshold", () => {
  const firstSurvey = buildSurvey([], { targetIds: ['c', 'deleted', 'a'], thresholdDbm: -100 });
  expect(getSurveyDefaults(['a', 'b', 'c'], [firstSurvey], t)).toEqual({
    name: 'After install',
    thresholdDbm: -100,
    targetIds: ['c', 'a'],
  });
});
