import { act, screen } from '@testing-library/react-native';

import { buildBayTour } from '../../../dev/standins/sampleFlights';
import { MAX_TEXT_LENGTH } from '../../../src/features/logbook/utils/flight';
import { fillField, pressControl } from '../../support/renderApp';
import {
  failStatements,
  listFlightRowLabels,
  renderFlightDetail,
  settleScreen,
} from '../../support/renderLogbook';

async function renderFlightEdit(fields = {}) {
  const flight = { ...buildBayTour(), ...fields };
  const app = await renderFlightDetail(flight);
  await pressControl('Edit flight');
  const { logbook } = app.services;
  return {
    ...app,
    flight,
    readStoredFlight: () => logbook.readFlightSummary(flight.id),
  };
}

it('stores each edited field', async () => {
  const { readStoredFlight } = await renderFlightEdit();
  const notes = ' Ветер "gusty" 🛩\n=1+1 ';

  await fillField('Departure', ' 調布 ');
  await fillField('Arrival', '');
  await fillField('Tail number', 'g-abcd');
  await fillField('Landings', '3');
  await fillField('Notes', notes);
  await pressControl('Save');

  expect(await readStoredFlight()).toMatchObject({
    depLabel: '調布',
    arrLabel: '',
    tailNumber: 'GABCD',
    landingCount: 3,
    notes,
  });
});

it('shows the change on the detail screen and in the list', async () => {
  await renderFlightEdit();

  await fillField('Arrival', 'Napa');
  await pressControl('Save');
  await settleScreen();
  expect(screen.getByText('KHAF → Napa')).toBeTruthy();

  await pressControl('Back');
  await settleScreen();
  expect(listFlightRowLabels()[0]).toMatch(/^KHAF to Napa/);
});

it('stores a cleared tail number and landing count as unknown', async () => {
  const { readStoredFlight } = await renderFlightEdit();

  await fillField('Tail number', ' ');
  await fillField('Landings', '');
  await pressControl('Save');

  expect(await readStoredFlight()).toMatchObject({
    tailNumber: null,
    landingCount: null,
  });
});

it.each([
  ['Tail number', 'Use 2 to 7 letters and digits.', 'N'],
  ['Landings', 'Enter a whole number from 0 to 999.', '1.5'],
  ['Landings', 'Enter a whole number from 0 to 999.', '1000'],
  ['Notes', 'Use at most 100,000 characters.', 'x'.repeat(MAX_TEXT_LENGTH + 1)],
])(
  'blocks the save of an invalid %s with "%s"',
  async (label, message, text) => {
    const { readStoredFlight } = await renderFlightEdit();
    const originalFlight = await readStoredFlight();

    await fillField(label, text);
    await pressControl('Save');

    expect(screen.getByText(message)).toBeTruthy();
    expect(await readStoredFlight()).toEqual(originalFlight);
  },
);

it('accepts unchanged imported values that the form would refuse', async () => {
  const importedFields = { tailNumber: 'club glider 2', landingCount: 5000 };
  const { readStoredFlight } = await renderFlightEdit(importedFields);

  await fillField('Notes', 'Thermals');
  await pressControl('Save');

  expect(await readStoredFlight()).toMatchObject({
    ...importedFields,
    notes: 'Thermals',
  });
});

it('keeps a concurrent change to a field that was not edited', async () => {
  const { services, flight, readStoredFlight } = await renderFlightEdit();

  await fillField('Notes', 'Circuits');
  await act(() => services.logbook.editFlight(flight.id, { landingCount: 4 }));
  await pressControl('Save');

  expect(await readStoredFlight()).toMatchObject({
    landingCount: 4,
    notes: 'Circuits',
  });
});

it('keeps the typed text after a failed save, and stores it on retry', async () => {
  const app = await renderFlightEdit();
  const endFault = failStatements(app, /^UPDATE/);
  await fillField('Notes', 'Flare later');

  await pressControl('Save');
  expect(screen.getByText(/^Not saved/)).toBeTruthy();
  expect(screen.getByDisplayValue('Flare later')).toBeTruthy();

  endFault();
  await pressControl('Save');
  expect((await app.readStoredFlight()).notes).toBe('Flare later');
});

it('asks before it discards changes', async () => {
  await renderFlightEdit();
  await fillField('Notes', 'Flare later');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Flare later')).toBeTruthy();
});
