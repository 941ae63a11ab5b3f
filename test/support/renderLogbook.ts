import { act, screen } from '@testing-library/react-native';

import { storeFlights } from '../../dev/standins/sampleFlights';
import { fireLayoutEvents, pressControl, renderApp } from './renderApp';
import { flushPromises } from './startTestServices';

const FLIGHT_ROW_LABEL = / to .* kt · /;

/** Lets a screen finish its database read and render the result. */
export async function settleScreen() {
  await act(flushPromises);
  fireLayoutEvents();
}

export async function openLogbookTab() {
  await pressControl(/^Logbook/);
  await settleScreen();
}

export async function openFlightRow(label = FLIGHT_ROW_LABEL) {
  await pressControl(label);
  await settleScreen();
}

/** Renders the app with `flights` stored, on the Logbook tab. */
export async function renderLogbook(flights = [], options?) {
  const app = await renderApp(options);
  await act(() => storeFlights(app.services.database, flights));
  await openLogbookTab();
  return app;
}

export async function renderFlightDetail(flight) {
  const app = await renderLogbook([flight]);
  await openFlightRow();
  return app;
}

export function listFlightRowLabels() {
  return screen
    .queryAllByLabelText(FLIGHT_ROW_LABEL)
    .map(row => row.props.accessibilityLabel);
}

/** The SVG path data of the chart's line for `altFt` or `gsKt`. */
export function getProfilePath(field) {
  return screen.getByTestId(`profile-line-${field}`).props.d;
}

/** Returns the list to which each later SQL statement is added. */
export function recordStatements({ platform }) {
  const statements = [];
  platform.sql.onStatement = sql => statements.push(sql);
  return statements;
}

/** Returns the function that ends the fault. */
export function failStatements({ platform }, pattern) {
  platform.sql.onStatement = sql => {
    if (pattern.test(sql)) {
      throw new Error('database or disk is full');
    }
  };
  return () => (platform.sql.onStatement = null);
}
