import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { createKeyValueStore } from './keyValueStore';

const mockNativeMethods = {
  set: jest.fn(),
  remove: jest.fn(),
  contains: jest.fn(),
  trim: jest.fn(),
  checkContentChanged: jest.fn(),
};
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ ...mockNativeMethods })),
  deleteMMKV: jest.fn(),
}));

function openStore() {
  const store = createKeyValueStore('test');
  store.setString('key', 'value');
  return store;
}

test('recovers from a checksum error instead of discarding the store', () => {
  openStore();
  expect(createMMKV).toHaveBeenCalledWith({ id: 'test', recoveryStrategy: 'recover-on-error' });
});

test('trims and retries when a key survives its removal', () => {
  mockNativeMethods.contains.mockReturnValueOnce(true).mockReturnValueOnce(false);
  openStore().deleteKey('key');
  expect(mockNativeMethods.trim).toHaveBeenCalledTimes(1);
  expect(mockNativeMethods.remove).toHaveBeenCalledTimes(2);
});

test('throws when a key survives the retry', () => {
  mockNativeMethods.contains.mockReturnValue(true);
  expect(() => openStore().deleteKey('key')).toThrow('MMKV did not remove key');
});

test('deleteStore deletes the file, and the next write opens a new instance', () => {
  const store = openStore();
  store.deleteStore();
  store.setString('key', 'value');
  expect(deleteMMKV).toHaveBeenCalledWith('test');
  expect(createMMKV).toHaveBeenCalledTimes(2);
});

test("the library's foreground listener does not reach a deleted native store", () => {
  const instance = createMMKV();
  jest.mocked(createMMKV).mockReturnValueOnce(instance);
  openStore().deleteStore();
  instance.checkContentChanged();
  expect(mockNativeMethods.checkContentChanged).not.toHaveBeenCalled();
});
