import { selectEventSource } from '../../../dev/simulator/eventSource';
import { writeTemporaryFile } from '../temporaryFiles';

test('--skip drops earlier events and shifts the rest', () => {
  const capture = writeTemporaryFile('capture', '0\t01\n2000\t02\n2500\t03');
  expect([
    ...selectEventSource({ capture, skip: '2' }).createEvents(0),
  ]).toEqual([
    { t: 0, datagram: Uint8Array.of(2) },
    { t: 500, datagram: Uint8Array.of(3) },
  ]);
});

test.each([
  [{ skip: 'soon' }, '--skip must be 0 or more seconds: soon'],
  [{ scenario: 'caution', capture: 'a.tsv' }, 'exclude each other'],
])('refuses the options %j', (options, expectedMessage) => {
  expect(() => selectEventSource(options)).toThrow(expectedMessage);
});
