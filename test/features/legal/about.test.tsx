import { screen } from '@testing-library/react-native';

import { dependencies, version } from '../../../package.json';
import { licences } from '../../../src/features/legal/data/licences.generated.json';
import { pressControl, renderApp } from '../../support/renderApp';

async function openAbout() {
  await renderApp();
  await pressControl('Settings');
  await pressControl('About Tallyho');
}

test('shows the version', async () => {
  await openAbout();

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('shows the text of a licence on a tap', async () => {
  await openAbout();
  await pressControl('Licences');

  await pressControl('OurAirports data');

  expect(screen.getByText(/Open Database License/)).toBeOnTheScreen();
});

test('the generated licence list holds the current version of every dependency', () => {
  const listed = licences.map(entry => [entry.name, entry.version]);

  expect(listed).toEqual(expect.arrayContaining(Object.entries(dependencies)));
});
