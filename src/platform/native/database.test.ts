const mockOpenDatabaseAsync = jest.fn();

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: mockOpenDatabaseAsync }));

function loadOpenDatabase() {
  jest.resetModules();
  mockOpenDatabaseAsync.mockImplementation(async () => ({}));
  return jest.requireActual('./database').openDatabase;
}

it('shares one connection between callers', async () => {
  const openDatabase = loadOpenDatabase();

  const [first, second] = await Promise.all([openDatabase(), openDatabase()]);

  expect(first).toBe(second);
});

it('opens again after a failure', async () => {
  const openDatabase = loadOpenDatabase();
  mockOpenDatabaseAsync.mockRejectedValueOnce(new Error('Unable to open database file'));
  await expect(openDatabase()).rejects.toThrow('Unable to open');

  await expect(openDatabase()).resolves.toEqual({});
});
