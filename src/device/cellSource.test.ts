import type { CellSnapshot } from '@/types/cellSnapshot.types';
import { buildLteCell, buildSnapshot } from '@dev/signals/cellSnapshots';
import { createCellSource } from './cellSource';

const permission = { getStatus: jest.fn(), requestAccess: jest.fn() };
const getSnapshot = jest.fn<Promise<CellSnapshot>, []>();
const source = createCellSource({ hasTelephony: () => true, getSnapshot }, permission);

jest.useFakeTimers();
beforeEach(() => getSnapshot.mockResolvedValue(buildSnapshot([buildLteCell()])));

test('is unsupported without the native module, as on iOS', async () => {
  await expect(createCellSource(null, permission).getStatus()).resolves.toMatchObject({
    status: 'unsupported',
  });
});

test('maps a SecurityException to noPermission', async () => {
  getSnapshot.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_CELL_PERMISSION' }));
  await expect(source.getStatus()).resolves.toMatchObject({ status: 'noPermission' });
});

test('rejects for any other failure, which is not a dead zone', async () => {
  getSnapshot.mockRejectedValue(new Error('IllegalStateException'));
  await expect(source.getStatus()).rejects.toThrow('IllegalStateException');
});

test('emits at once and then once per second', async () => {
  const onSample = jest.fn();
  const unsubscribe = source.subscribe(onSample, jest.fn());
  await jest.advanceTimersByTimeAsync(3000);
  unsubscribe();
  expect(onSample).toHaveBeenCalledTimes(4);
});

test('starts no query while one is pending', async () => {
  getSnapshot.mockReturnValue(new Promise(jest.fn()));
  const unsubscribe = source.subscribe(jest.fn(), jest.fn());
  await jest.advanceTimersByTimeAsync(3000);
  unsubscribe();
  expect(getSnapshot).toHaveBeenCalledTimes(1);
});

test('drops a result that arrives after unsubscribing', async () => {
  const onSample = jest.fn();
  source.subscribe(onSample, jest.fn())();
  await jest.advanceTimersByTimeAsync(0);
  expect(onSample).not.toHaveBeenCalled();
});
