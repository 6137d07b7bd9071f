import { databaseService } from './databases';

const mockNativeModule = {
  getValues: jest.fn(async (_databaseName: string, keys: string[]) =>
    keys.map((key) => ({ key, value: `${key}!` })),
  ),
  setValues: jest.fn(async () => []),
  removeValues: jest.fn(async (_databaseName: string, _keys: string[]) => {}),
  getKeys: jest.fn(async () => ['a']),
};

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const lazyModule = new Proxy(
    {},
    { get: (_, name: keyof typeof mockNativeModule) => mockNativeModule[name] },
  );
  return {
    ...registry,
    get: (name: string) => (name === 'RNAsyncStorage' ? lazyModule : registry.get(name)),
  };
});

const SQLITE_VARIABLE_LIMIT = 999;
const MANY_KEYS = Array.from({ length: 2_000 }, (_, index) => `key-${index}`);
const database = databaseService.openDatabase('account-1');

beforeEach(() => jest.clearAllMocks());

test('writes all the entries to the named database in one native call', async () => {
  await database.setMany({ a: '1', b: '2' });

  expect(mockNativeModule.setValues.mock.calls).toEqual([
    [
      'account-1',
      [
        { key: 'a', value: '1' },
        { key: 'b', value: '2' },
      ],
    ],
  ]);
});

test('reads a large archive in statements that old SQLite accepts', async () => {
  const values = await database.getMany(MANY_KEYS);

  expect(Object.values(values)).toEqual(MANY_KEYS.map((key) => `${key}!`));
  expect(
    mockNativeModule.getValues.mock.calls.every(([, keys]) => keys.length <= SQLITE_VARIABLE_LIMIT),
  ).toBe(true);
});

test('removes many keys in statements that old SQLite accepts', async () => {
  await database.removeMany(MANY_KEYS);

  const batches = mockNativeModule.removeValues.mock.calls.map(([, keys]) => keys);
  expect(batches.flat()).toEqual(MANY_KEYS);
  expect(batches.every((keys) => keys.length <= SQLITE_VARIABLE_LIMIT)).toBe(true);
});

test('rejects a failed read instead of returning nothing', async () => {
  mockNativeModule.getValues.mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(database.getMany(['a'])).rejects.toThrow();
});

test('lists the keys', async () => {
  expect(await database.getAllKeys()).toEqual(['a']);
});
