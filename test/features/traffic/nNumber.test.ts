import {
  convertAddressToNNumber,
  convertNNumberToAddress,
} from '../../../src/features/traffic/utils/nNumber';

test.each([
  ['N1', 0xa00001],
  ['N1A', 0xa00002],
  ['N1AA', 0xa00003],
  ['N10', 0xa0025a],
  ['N123AB', 0xa05ed9],
  ['N825V', 0xab4549],
  ['N342ME', 0xa3c5d4],
  ['N95CH', 0xad3288],
  ['N73504', 0xa9e013],
  ['N8345Z', 0xab6a55],
  ['N99999', 0xadf7c7],
])('converts between %s and its address', (tailNumber, address) => {
  expect(convertNNumberToAddress(tailNumber)).toBe(address);
  expect(convertAddressToNNumber(address)).toBe(tailNumber);
});

test('round-trips each address of the first leading digit', () => {
  const addresses = Array.from(
    { length: 101_711 },
    (_, index) => 0xa00001 + index,
  );
  const mismatches = addresses.filter(
    address =>
      convertNNumberToAddress(convertAddressToNNumber(address)) !== address,
  );
  expect(mismatches).toEqual([]);
});

test.each(['', 'N', 'N0123', 'N12I', 'N1234AB', 'N1ABC', 'NA1', 'DEABC'])(
  'derives no address from "%s"',
  tailNumber => {
    expect(convertNNumberToAddress(tailNumber)).toBeNull();
  },
);

test.each([0xa00000, 0xadf7c8])('derives no N-number from %i', address => {
  expect(convertAddressToNNumber(address)).toBeNull();
});
