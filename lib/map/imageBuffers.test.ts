import { assignImageBuffers, EMPTY_IMAGE_BUFFERS } from './imageBuffers';

test('the first image takes the first buffer', () => {
  expect(assignImageBuffers(EMPTY_IMAGE_BUFFERS, 'a', null)).toEqual(['a', null]);
});

test('a new image leaves the loaded one in its buffer', () => {
  expect(assignImageBuffers(['a', null], 'b', 'a')).toEqual(['a', 'b']);
});

test('the previous buffer is emptied once the new image has loaded', () => {
  expect(assignImageBuffers(['a', 'b'], 'b', 'b')).toEqual([null, 'b']);
});

test('a third image replaces the one that has not loaded', () => {
  expect(assignImageBuffers(['a', 'b'], 'c', 'a')).toEqual(['a', 'c']);
});

test('without images both buffers are empty', () => {
  expect(assignImageBuffers(['a', 'b'], null, null)).toEqual(EMPTY_IMAGE_BUFFERS);
});
