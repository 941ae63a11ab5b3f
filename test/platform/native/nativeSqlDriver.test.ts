import { installNativeModules } from '../../support/nativeModuleMocks';

function loadDriver(os) {
  const { OPSQLite: sqlite, RNFSManager: files } = installNativeModules(os);
  const {
    nativeSqlDriver: driver,
  } = require('../../../src/platform/native/nativeSqlDriver');
  return { sqlite, files, driver };
}

test('opens the iOS database in a directory that is excluded from backup', async () => {
  const { sqlite, files, driver } = loadDriver('ios');
  await driver.openConnection();

  expect(files.mkdir).toHaveBeenCalledWith('/Library/database', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(sqlite.open).toHaveBeenCalledWith({
    name: 'tallyho.sqlite',
    location: '/Library/database',
  });
});

test('opens no iOS database if the exclusion fails', async () => {
  const { sqlite, files, driver } = loadDriver('ios');
  files.mkdir.mockRejectedValue(new Error('ENOSPC'));

  await expect(driver.openConnection()).rejects.toThrow('ENOSPC');
  expect(sqlite.open).not.toHaveBeenCalled();
});

test('omits the location key on Android, where undefined would throw', async () => {
  const { sqlite, driver } = loadDriver('android');
  await driver.openConnection();

  expect(sqlite.open.mock.lastCall).toStrictEqual([{ name: 'tallyho.sqlite' }]);
});

test('binds parameters and returns rows', async () => {
  const connection = await loadDriver('android').driver.openConnection();

  expect(
    await connection.executeStatement('SELECT ? AS tail, ? AS altFt', [
      "N1'23",
      null,
    ]),
  ).toEqual([{ tail: "N1'23", altFt: null }]);
});

test('closes the native connection', async () => {
  const { sqlite, driver } = loadDriver('android');
  (await driver.openConnection()).closeConnection();

  expect(sqlite.open.mock.results[0].value.close).toHaveBeenCalledTimes(1);
});
