import { storeFlights } from '../../../dev/standins/sampleFlights';
import { SqlJsDriver } from '../../../dev/standins/sqlJsDriver';
import { startLogbookService } from '../../../src/features/logbook/services/logbookService';
import { createDatabase } from '../../../src/shared/database/database';

export async function startLogbook(flights) {
  const driver = new SqlJsDriver();
  const database = createDatabase(driver);
  await storeFlights(database, flights);
  return { driver, database, logbook: startLogbookService({ database }) };
}
