export const CREATE_FLIGHT_TABLES: string[] = [
  `CREATE TABLE flights (
    flight_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    state TEXT NOT NULL CHECK (state IN ('airborne', 'complete', 'interrupted')),
    takeoff_at REAL NOT NULL,
    landing_at REAL,
    dep_lat REAL,
    dep_lon REAL,
    arr_lat REAL,
    arr_lon REAL,
    peak_gs_kt REAL NOT NULL,
    max_alt_ft REAL,
    distance_nm REAL NOT NULL,
    last_point_at REAL,
    route_thumbnail TEXT NOT NULL DEFAULT '',
    dep_label TEXT NOT NULL,
    arr_label TEXT NOT NULL,
    notes TEXT NOT NULL
  )`,
  'CREATE INDEX flights_by_takeoff ON flights (takeoff_at, id)',
  `CREATE TABLE track_points (
    flight_key INTEGER NOT NULL REFERENCES flights ON DELETE CASCADE,
    point_index INTEGER NOT NULL,
    t REAL NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt_ft REAL,
    gs_kt REAL,
    PRIMARY KEY (flight_key, point_index)
  ) WITHOUT ROWID`,
];
