import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import { MAP_ICONS } from '../../../src/shared/assets/map';
import { MAP_COLORS } from '../../../src/shared/theme/mapColors';

const ICON_DIRECTORY = path.join(__dirname, '../../../src/shared/assets/map');
const NIGHT_LIMIT = 0xcc;

test.each(Object.entries(MAP_COLORS.night))(
  'the night colour %s stays within the limit',
  (_name, color) => {
    const channels = Buffer.from(color.slice(1, 7), 'hex');

    expect(Math.max(...channels)).toBeLessThanOrEqual(NIGHT_LIMIT);
  },
);

test.each(Object.keys(MAP_ICONS).filter(name => name.startsWith('night')))(
  'the icon %s stays within the limit over black',
  name => {
    const { data } = PNG.sync.read(
      readFileSync(path.join(ICON_DIRECTORY, `${name}.png`)),
    );
    let maxChannel = 0;
    for (let index = 0; index < data.length; index += 4) {
      const [red, green, blue, alpha] = data.subarray(index, index + 4);
      maxChannel = Math.max(
        maxChannel,
        Math.round((Math.max(red, green, blue) * alpha) / 255),
      );
    }

    expect(maxChannel).toBeGreaterThan(0);
    expect(maxChannel).toBeLessThanOrEqual(NIGHT_LIMIT);
  },
);
