export const CREATE_REGION_TABLE: string[] = [
  `CREATE TABLE regions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL,
    minZoom INTEGER NOT NULL,
    maxZoom INTEGER NOT NULL,
    sizeBytes INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('downloading', 'ready', 'failed')),
    failure TEXT,
    createdAt INTEGER NOT NULL
  )`,
];
