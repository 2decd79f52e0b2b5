import { buildTarget } from '@dev/data/builders';
import { searchTargets } from './findTargets';

const target = buildTarget({
  building: 'Edifício São João',
  floor: 'B1',
  location: 'アンテナ室',
  equipment: 'Rack 4',
  note: 'Key at reception',
});

test.each(['sao joao', 'EDIFÍCIO', 'ｂ１', 'ｱﾝﾃﾅ', ' rack  b1 ', 'reception'])(
  '"%s" finds the target',
  (query) => {
    expect(searchTargets([target, buildTarget()], query)).toEqual([target]);
  },
);

test('every word must match', () => {
  expect(searchTargets([target], 'rack roof')).toEqual([]);
});
