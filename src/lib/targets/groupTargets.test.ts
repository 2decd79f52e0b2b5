import { buildTarget } from '@dev/data/builders';
import { compareFloors } from './compareFloors';
import { groupTargets, sortTargets } from './groupTargets';

test.each([
  [['B2', 'B1', 'G', '1', '2', '10', 'Mezzanine', 'Roof']],
  [['-2', '-1', '0', '２', '10']],
  [['地下2階', 'b1f', '1階', '3F', '11階']],
])('sorts floors as %j', (expectedFloors) => {
  expect([...expectedFloors].reverse().sort(compareFloors)).toEqual(expectedFloors);
});

test('groups buildings regardless of case, outer spaces and character width, under the oldest spelling', () => {
  const targets = ['harbour tower ', 'Ｈａｒｂｏｕｒ　Ｔｏｗｅｒ', 'Harbour Tower'].map((building) =>
    buildTarget({ building }),
  );
  expect(groupTargets(targets)).toMatchObject([
    { name: 'Harbour Tower', floors: [{ items: { length: 3 } }] },
  ]);
});

test('sorts "Point 2" before "Point 10"', () => {
  const targets = ['Point 10', 'Point 2'].map((location) => buildTarget({ location }));
  expect(sortTargets(targets).map(({ location }) => location)).toEqual(['Point 2', 'Point 10']);
});
