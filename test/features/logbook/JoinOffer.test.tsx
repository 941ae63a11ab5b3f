import { screen } from '@testing-library/react-native';

import {
  buildBayTour,
  buildCircuits,
  buildSplitLesson,
} from '../../../dev/standins/sampleFlights';
import { MS_PER_MINUTE } from '../../../src/shared/utils/units';
import { pressControl } from '../../support/renderApp';
import {
  failStatements,
  listFlightRowLabels,
  openFlightRow,
  renderFlightDetail,
  renderLogbook,
  settleScreen,
} from '../../support/renderLogbook';

const JOIN_LABEL = 'Join with previous flight';

async function renderSplitLesson() {
  const app = await renderLogbook(buildSplitLesson());
  await openFlightRow(/2 landings$/);
  return app;
}

it('is not offered without a joinable flight', async () => {
  await renderFlightDetail(buildBayTour());

  expect(screen.queryByLabelText(JOIN_LABEL)).toBeNull();
});

it('shows the joined flight after confirmation', async () => {
  await renderSplitLesson();
  expect(screen.getByText('KPAO → KPAO ended 3 min earlier')).toBeTruthy();

  await pressControl(JOIN_LABEL);
  await pressControl('Join flights');
  await settleScreen();

  expect(screen.getByLabelText('Landings 5')).toBeTruthy();
  expect(screen.getAllByTestId('landing-mark')).toHaveLength(5);
  await pressControl('Back');
  await settleScreen();
  expect(listFlightRowLabels()).toHaveLength(1);
});

it('shows a failure and keeps both flights', async () => {
  const app = await renderSplitLesson();
  failStatements(app, /^DELETE/);

  await pressControl(JOIN_LABEL);
  await pressControl('Join flights');

  expect(screen.getByText('The flights were not joined')).toBeTruthy();
  expect(await app.services.logbook.readAllFlights()).toHaveLength(2);
});

it('offers each earlier flight of a lesson in turn', async () => {
  const flights = buildSplitLesson();
  const lastFlight = buildCircuits(flights[1].landingAt + MS_PER_MINUTE, 4);
  await renderLogbook([...flights, lastFlight]);
  await openFlightRow(/4 landings$/);

  for (const expectedLabel of ['Landings 6', 'Landings 9']) {
    await pressControl(JOIN_LABEL);
    await pressControl('Join flights');
    await settleScreen();
    expect(screen.getByLabelText(expectedLabel)).toBeTruthy();
  }
  expect(screen.queryByLabelText(JOIN_LABEL)).toBeNull();
});
