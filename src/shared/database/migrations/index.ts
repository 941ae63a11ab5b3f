import { ADD_DEBRIEF_FIELDS } from './addDebriefFields';
import { CREATE_FLIGHT_TABLES } from './createFlightTables';
import { CREATE_REGION_TABLE } from './createRegionTable';
import { CREATE_WEATHER_TABLE } from './createWeatherTable';

/**
 * `PRAGMA user_version` counts the entries that a file has had. Append to this
 * list; never edit or reorder an entry that has been released.
 */
export const MIGRATIONS: string[][] = [
  CREATE_FLIGHT_TABLES,
  CREATE_REGION_TABLE,
  CREATE_WEATHER_TABLE,
  ADD_DEBRIEF_FIELDS,
];
