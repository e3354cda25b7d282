import { getTown } from '@/tests/support/geography';

import { buildRadarList } from './radarList';

const BRISBANE = getTown('Brisbane');

const getGroupTitles = (rows) => rows.filter((row) => row.isFirstInGroup).map((row) => row.groupTitle);
const getGroupRows = (title) => buildRadarList('', BRISBANE).filter((row) => row.groupTitle === title);

test('the first group is "Nearby"', () => {
  expect(getGroupTitles(buildRadarList('', BRISBANE)).slice(0, 2)).toEqual(['Nearby', 'New South Wales']);
});

test('"Nearby" holds the three nearest radars, nearest first', () => {
  expect(getGroupRows('Nearby').map(({ radar }) => radar.name)).toEqual([
    'Brisbane (Mt Stapylton)',
    'Brisbane (Marburg)',
    'Toowoomba',
  ]);
});

test('a null vantage gives no "Nearby" group', () => {
  expect(getGroupTitles(buildRadarList('', null))).not.toContain('Nearby');
});

test('a query gives only the groups of its matches', () => {
  expect(getGroupTitles(buildRadarList('brisbane', BRISBANE))).toEqual(['Queensland']);
});

test('the radars of a state are sorted by name', () => {
  expect(getGroupRows('Victoria').map(({ radar }) => radar.name)).toEqual([
    'Bairnsdale',
    'Melbourne',
    'Mildura',
    'Rainbow (Wimmera)',
    'Yarrawonga',
  ]);
});

test('the first and last rows of a group are flagged', () => {
  expect(getGroupRows('Nearby')).toMatchObject([
    { isFirstInGroup: true, isLastInGroup: false },
    { isFirstInGroup: false, isLastInGroup: false },
    { isFirstInGroup: false, isLastInGroup: true },
  ]);
});
