import { RADARS } from './catalogue';
import radarTowns from './radarTowns.json';
import { searchRadars } from './searchRadars';

const findNames = (query) => searchRadars(query).map(({ radar }) => radar.name);

test('an empty query lists all radars', () => {
  expect(findNames('  ')).toHaveLength(64);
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

test.each(['WA', 'sa', 'NT', 'Vic', 'Victoria'])('"%s" finds the radars of one state only', (query) => {
  const state = query.slice(0, 3).toUpperCase();
  const expectedNames = RADARS.filter((radar) => radar.state === state).map((radar) => radar.name);

  expect(findNames(query).sort()).toEqual(expectedNames.sort());
});

test('an unfinished word that equals a state abbreviation matches as a prefix', () => {
  expect(findNames('wagga wa')).toEqual(['Wagga Wagga']);
});

test.each(['Sydney radar', 'sydney rad', 'radar sydney'])('"%s" ignores the word "radar"', (query) => {
  expect(findNames(query)).toEqual(['Sydney (Terrey Hills)']);
});

test.each([
  ['ACT', 'Canberra (Captains Flat)', 'ACT'],
  ['Canberra ACT', 'Canberra (Captains Flat)', 'ACT'],
  ['Gold Coast', 'Brisbane (Mt Stapylton)', 'Gold Coast'],
  ['Geelong', 'Melbourne', 'Geelong'],
  ['geelong, vic', 'Melbourne', 'Geelong'],
  ['Albury NSW', 'Yarrawonga', 'Albury'],
  ['Mt Barker', 'Adelaide (Sellicks Hill)', 'Mount Barker'],
])('"%s" finds %s through the town %s', (query, name, townName) => {
  expect(searchRadars(query)).toMatchObject([{ radar: { name }, townName }]);
});

test('a match on the radar name has no townName', () => {
  expect(searchRadars('adelaide').map((match) => match.townName)).toEqual([undefined, undefined]);
});

test('the words of two towns do not combine', () => {
  expect(searchRadars('Geelong Bendigo')).toEqual([]);
});

test('every town finds its radar', () => {
  const missedTownNames = Object.entries(radarTowns).flatMap(([radarId, townNames]) =>
    townNames.filter((townName) => !searchRadars(townName).some(({ radar }) => radar.id === radarId)),
  );

  expect(missedTownNames).toEqual([]);
});
