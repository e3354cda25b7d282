import { getFrameFileName, parseFrameFileName } from './frameFileName';

const FRAME = { productId: 'IDR663', timestamp: '2026-10-19T11:54:00.000Z', isSample: false };

test('getFrameFileName joins the product id and the UTC minute', () => {
  expect(getFrameFileName(FRAME)).toBe('IDR663.T.202610191154.png');
});

test('parseFrameFileName returns a live frame with a UTC timestamp', () => {
  expect(parseFrameFileName('IDR663.T.202610191154.png')).toEqual(FRAME);
});

test('parseFrameFileName reads the product id of a three-digit radar', () => {
  expect(parseFrameFileName('IDR1083.T.202610191154.png')?.productId).toBe('IDR1083');
});

test.each([
  ['a leap day', '202802291200', '2028-02-29T12:00:00.000Z'],
  ['the last minute of a year', '202612312359', '2026-12-31T23:59:00.000Z'],
  ['UTC midnight', '202701010000', '2027-01-01T00:00:00.000Z'],
  ['a clock time that daylight saving skips in Sydney', '202610040230', '2026-10-04T02:30:00.000Z'],
])('parseFrameFileName accepts %s', (_description, digits, expectedTimestamp) => {
  expect(parseFrameFileName(`IDR663.T.${digits}.png`)?.timestamp).toBe(expectedTimestamp);
});

test.each([
  ['29 February of a common year', 'IDR663.T.202602291200.png'],
  ['31 April', 'IDR663.T.202604311200.png'],
  ['month 13', 'IDR663.T.202613011200.png'],
  ['day 0', 'IDR663.T.202610001200.png'],
  ['hour 24', 'IDR663.T.202610192400.png'],
  ['minute 60', 'IDR663.T.202610191160.png'],
  ['a timestamp of 11 digits', 'IDR663.T.20261019115.png'],
  ['a temporary file', 'IDR663.T.202610191154.png.tmp'],
  ['a path', '/radar/IDR663.T.202610191154.png'],
  ['a base map layer', 'IDR663.background.png'],
  ['an empty name', ''],
])('parseFrameFileName returns null for %s', (_description, fileName) => {
  expect(parseFrameFileName(fileName)).toBeNull();
});
