import { readdirSync } from 'node:fs';
import path from 'node:path';

const STORE_DIRECTORY = path.join(__dirname, '../../src/store');

/** Gives each store in src/store its initial state, as a new process has. */
export function resetStores() {
  for (const fileName of readdirSync(STORE_DIRECTORY)) {
    if (fileName.endsWith('Store.ts')) {
      const stores = Object.values(
        require(path.join(STORE_DIRECTORY, fileName)),
      ).filter(value => value.getInitialState);
      stores.forEach(store => store.setState(store.getInitialState(), true));
    }
  }
}
