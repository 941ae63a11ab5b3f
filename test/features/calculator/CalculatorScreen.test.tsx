import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { flushPromises } from '../../support/startTestServices';

async function openCalculator(chipLabel, texts = {}) {
  await renderApp();
  await pressControl('Calc');
  await pressControl(chipLabel);
  for (const [label, text] of Object.entries(texts)) {
    await fillField(label, text);
  }
}

function getFieldText(label) {
  return screen.getByLabelText(label).props.value;
}

const WIND_TEXTS = {
  Course: '090',
  'True airspeed': '120',
  'Wind from': '045',
  'Wind speed': '40',
};

test('updates the heading, ground speed and triangle while typing', async () => {
  await openCalculator('Wind', WIND_TEXTS);
  expect(screen.getByLabelText('Heading 076°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ground speed 88 kt')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wind triangle')).toBeOnTheScreen();
  await fillField('Wind speed', '4');
  expect(screen.getByLabelText('Ground speed 117 kt')).toBeOnTheScreen();
});

test('says that an impossible wind triangle has no solution', async () => {
  await openCalculator('Wind', { ...WIND_TEXTS, 'True airspeed': '20' });
  expect(screen.getByText(/^No solution/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Wind triangle')).toBeNull();
});

test('an invalid value gets its range and withdraws the result', async () => {
  await openCalculator('Wind', WIND_TEXTS);
  await fillField('Course', '400');
  expect(screen.getByText('Enter a number from 0 to 360.')).toBeOnTheScreen();
  expect(screen.queryByText('076°')).toBeNull();
});

test('texts and their errors survive switching calculators', async () => {
  await openCalculator('Density alt', {
    Elevation: '5.500',
    Altimeter: '30,1',
  });
  await pressControl('Fuel');
  await pressControl('Density alt');
  expect(getFieldText('Altimeter')).toBe('30,1');
  expect(screen.getByText(/^Write 5500 or 5.5/)).toBeOnTheScreen();
});

test('the sign key enters a negative temperature', async () => {
  await openCalculator('Density alt', {
    Elevation: '0',
    'Air temperature': '20',
  });
  await pressControl('Change sign of Air temperature');
  expect(screen.getByLabelText('Density alt −4,494 ft')).toBeOnTheScreen();
  await pressControl('Change sign of Air temperature');
  expect(getFieldText('Air temperature')).toBe('20');
});

test('the colon key starts the minutes, with no error until the field is left', async () => {
  await openCalculator('Time', { 'Flight time': '1' });
  fireEvent(screen.getByLabelText('Flight time'), 'focus');
  await pressControl('Add a colon to Flight time');
  expect(getFieldText('Flight time')).toBe('1:');
  expect(screen.queryByText(/^Enter minutes/)).toBeNull();
  fireEvent(screen.getByLabelText('Flight time'), 'blur');
  await act(flushPromises);
  expect(screen.getByText(/^Enter minutes/)).toBeOnTheScreen();
});

test('says that a decimal time is read as minutes', async () => {
  await openCalculator('Fuel', { 'Flight time': '1.5' });
  expect(screen.getByText(/^Read as 1 min 30 s/)).toBeOnTheScreen();
});

test('a change of unit validates the text again', async () => {
  await openCalculator('Density alt', {
    Elevation: '5,883',
    Altimeter: '30.10',
    'Air temperature': '70',
  });
  expect(screen.getByText('Enter a number from −80 to 60.')).toBeOnTheScreen();
  await pressControl('Change unit of Air temperature, now °C');
  expect(screen.queryByText(/^Enter a number/)).toBeNull();
  expect(screen.getByLabelText('Density alt 7,710 ft')).toBeOnTheScreen();
});

test('raising the wind above the gust marks the gust', async () => {
  await openCalculator('Crosswind', { Gust: '20', 'Wind speed': '25' });
  expect(screen.getByText(/^A gust can’t be less/)).toBeOnTheScreen();
});

test('converts a weight of fuel to its volume', async () => {
  await openCalculator('Convert', { Amount: '240' });
  await pressControl('Avgas');
  await pressControl('lb');
  expect(screen.getByLabelText('US gallons 40.0')).toBeOnTheScreen();
});

test('Clear empties the form, also after switching back to it', async () => {
  await openCalculator('Wind', WIND_TEXTS);
  await pressControl('Clear');
  await pressControl('Fuel');
  await pressControl('Wind');
  expect(getFieldText('Course')).toBe('');
});

test('repeats the result at the top while the keyboard is open', async () => {
  const getDefaultState = useKeyboardState.getMockImplementation();
  useKeyboardState.mockImplementation(select => select({ isVisible: true }));
  await openCalculator('Wind', WIND_TEXTS);
  useKeyboardState.mockImplementation(getDefaultState);
  expect(screen.getAllByLabelText('Heading 076°')).toHaveLength(2);
  expect(screen.getByLabelText('Hide keyboard')).toBeOnTheScreen();
});
