export const CREATE_WEATHER_TABLE: string[] = [
  `CREATE TABLE weather_reports (
    id TEXT PRIMARY KEY,
    station TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('METAR', 'TAF')),
    raw_text TEXT NOT NULL UNIQUE,
    received_at INTEGER NOT NULL
  )`,
  'CREATE INDEX weather_reports_by_time ON weather_reports (received_at)',
];
