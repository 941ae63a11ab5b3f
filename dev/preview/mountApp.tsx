import { createRoot } from 'react-dom/client';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { App } from '../../src/app/App';
import type { Services } from '../../src/app/startServices';
import type { Clock } from '../../src/platform/clock';
import type { Platform } from '../../src/platform/platform';
import { createStandIns } from '../standins/createStandIns';
import { createMapLibreRenderer } from '../standins/map/mapLibreRenderer';
import { SqlJsDriver } from '../standins/sqlJsDriver';

export function createBrowserStandIns<StandInClock extends Clock>(
  clock: StandInClock,
) {
  const standIns = createStandIns(clock);
  return {
    ...standIns,
    sql: new SqlJsDriver({ locateFile: () => sqlWasmUrl }),
    map: createMapLibreRenderer(standIns.offlineMaps),
  };
}

export function mountApp(platform: Platform, services: Services): void {
  createRoot(document.querySelector('#root') as HTMLElement).render(
    <App platform={platform} services={services} />,
  );
}
