import { findMaximum, findMinimum } from './extrema';

const WORDS = ['bb', 'a', 'ccc', 'd', 'eee'];

test('findMinimum returns the first item with the lowest value', () => {
  expect(findMinimum(WORDS, (word) => word.length)).toBe('a');
});

test('findMaximum returns the first item with the highest value', () => {
  expect(findMaximum(WORDS, (word) => word.length)).toBe('ccc');
});
