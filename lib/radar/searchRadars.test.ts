import { searchRadars } from './searchRadars';

const findNames = (query) => searchRadars(query).flatMap((group) => group.radars.map((radar) => radar.name));

test('an empty query lists all radars', () => {
  expect(findNames('  ')).toHaveLength(64);
});

test('radars are grouped by state and sorted by name', () => {
  const { radars } = searchRadars('').find((group) => group.stateName === 'Victoria');

  expect(radars.map((radar) => radar.name)).toEqual([
    'Bairnsdale',
    'Melbourne',
    'Mildura',
    'Rainbow (Wimmera)',
    'Yarrawonga',
  ]);
});

test.each([
  'STAPYLTON',
  '  brisbane   mt ',
  'Brisbane (Mt. Stapylton)',
  'mount stapylton',
  'stapylton, qld',
  'stap',
])('"%s" finds Mt Stapylton', (query) => {
  expect(findNames(query)).toEqual(['Brisbane (Mt Stapylton)']);
});

test('"mt" finds "Mount"', () => {
  expect(findNames('mt isa')).toEqual(['Mount Isa']);
});

test('an apostrophe is ignored', () => {
  expect(findNames('Captain’s Flat')).toEqual(['Canberra (Captains Flat)']);
});

test.each(['TAS', 'tasmania'])('"%s" finds the radars of the state', (query) => {
  expect(findNames(query)).toEqual(['Hobart (Mt Koonya)', 'NW Tasmania (West Takone)']);
});

test.each(['Auckland', '東京'])('"%s" finds nothing', (query) => {
  expect(searchRadars(query)).toEqual([]);
});
