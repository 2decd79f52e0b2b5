import { getLocalizer } from '@/lib/format/localizer';
import type { Target } from '@/types/target.types';
import { buildTarget } from '@dev/data/builders';
import { planPoints } from './planPoints';
import { createPointsFormSchema } from './pointsFormSchema';

const localizer = getLocalizer('en');
const schema = createPointsFormSchema(localizer);
const FORM_VALUES = {
  building: 'Harbour Tower',
  firstFloor: '1',
  lastFloor: '1',
  hasGroundFloor: false,
  pointsPerFloor: '1',
};

function planFromForm(values: Partial<typeof FORM_VALUES>, targets: Target[] = []) {
  return planPoints(schema.parse({ ...FORM_VALUES, ...values }), targets, localizer);
}

test.each([
  [{ firstFloor: 'b2', lastFloor: '2' }, ['B2', 'B1', '1', '2']],
  [{ firstFloor: '-1', hasGroundFloor: true }, ['B1', 'G', '1']],
  [{ firstFloor: '２', lastFloor: 'g' }, ['G', '1', '2']],
])('%j gives the floors %j', (values, expectedFloors) => {
  expect(planFromForm(values).newPoints.map(({ floor }) => floor)).toEqual(expectedFloors);
});

test('leaves out a point that exists under another spelling and language', () => {
  const existingPoint = buildTarget({
    building: 'HARBOUR TOWER',
    floor: '-1',
    location: 'Punto 1',
    equipment: '',
  });
  const plan = planFromForm({ firstFloor: 'B1', lastFloor: 'B1', pointsPerFloor: '2' }, [existingPoint]);
  expect(plan).toMatchObject({
    existingCount: 1,
    newPoints: [{ building: 'HARBOUR TOWER', floor: '-1', location: 'Point 2' }],
  });
});

test('refuses more than 250 points and states the limit', () => {
  const { error } = schema.safeParse({ ...FORM_VALUES, lastFloor: '26', pointsPerFloor: '10' });
  expect(error?.issues[0]?.message).toBe('That makes 260 points. Add at most 250 at a time.');
});
