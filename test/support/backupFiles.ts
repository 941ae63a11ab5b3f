const TAKEOFF_AT = Date.parse('2027-01-09T15:00:00Z');

/** A flight with only the required fields of the backup format. */
export function buildBackupFlight(id, { pointCount = 3, ...overrides } = {}) {
  return {
    id,
    takeoffAt: TAKEOFF_AT,
    landingAt: TAKEOFF_AT + 600_000,
    state: 'complete',
    depLat: 47.95,
    depLon: -97.18,
    arrLat: 46.92,
    arrLon: -96.82,
    depLabel: 'KGFK',
    arrLabel: 'KFAR',
    notes: '',
    peakGsKt: 104,
    maxAltFt: 3500,
    distanceNm: 63.4,
    points: Array.from({ length: pointCount }, (_, index) => ({
      flightId: id,
      t: TAKEOFF_AT + index * 2000,
      lat: 47.95 - index / 7000,
      lon: -97.18 + index / 9000,
      altFt: 850 + index,
      gsKt: 90,
    })),
    ...overrides,
  };
}

/** A backup with only the required fields. */
export function buildBackup(flights, settingOverrides = {}) {
  return {
    formatVersion: 1,
    exportedAt: '2027-01-09T20:00:00.000Z',
    settings: {
      tailNumber: 'N456CD',
      icaoHex: 'A58A20',
      cautionNm: 3,
      cautionFt: 1500,
      warningNm: 0.7,
      warningFt: 400,
      soundOn: true,
      palette: 'night',
      fontScale: 1.5,
      keepAwake: false,
      staleSec: 15,
      disclaimerAcceptedAt: '2026-06-01T08:00:00.000Z',
      ...settingOverrides,
    },
    flights,
  };
}

/** `content` is text, bytes, or an object to serialize. */
export function pickBackupFile({ platform, services }, content, options?) {
  const isRaw = typeof content === 'string' || ArrayBuffer.isView(content);
  platform.files.selectFile(isRaw ? content : JSON.stringify(content));
  return services.backup.pickBackup(options);
}

export async function importBackupFile(app, content, mode = 'replace') {
  const backup = await pickBackupFile(app, content);
  return app.services.backup.importBackup(backup, mode);
}

export async function exportBackupText({ platform, services }) {
  await services.backup.exportBackup();
  return platform.files.sharedFiles.at(-1).text;
}
