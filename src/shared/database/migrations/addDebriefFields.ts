export const ADD_DEBRIEF_FIELDS: string[] = [
  'ALTER TABLE flights ADD COLUMN tail_number TEXT',
  'ALTER TABLE flights ADD COLUMN landing_count INTEGER',
  `CREATE TABLE flight_alerts (
    flight_key INTEGER NOT NULL REFERENCES flights ON DELETE CASCADE,
    alert_index INTEGER NOT NULL,
    t REAL NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    level TEXT NOT NULL CHECK (level IN ('converging', 'caution', 'warning')),
    label TEXT NOT NULL,
    closest_distance_nm REAL NOT NULL,
    closest_rel_alt_ft REAL,
    PRIMARY KEY (flight_key, alert_index)
  ) WITHOUT ROWID`,
];
