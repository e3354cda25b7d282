import { assignImageBuffers, EMPTY_IMAGE_BUFFERS } from './imageBuffers';

const WITH_REUSE = { canReuseBuffer: true };

test('the first image takes the first buffer', () => {
  expect(assignImageBuffers(EMPTY_IMAGE_BUFFERS, 'a', null, WITH_REUSE)).toEqual(['a', null]);
});

test('a new image leaves the loaded one in its buffer', () => {
  expect(assignImageBuffers(['a', null], 'b', 'a', WITH_REUSE)).toEqual(['a', 'b']);
});

test('the previous buffer is emptied once the new image has loaded', () => {
  expect(assignImageBuffers(['a', 'b'], 'b', 'b', WITH_REUSE)).toEqual([null, 'b']);
});

test('a third image replaces the one that has not loaded', () => {
  expect(assignImageBuffers(['a', 'b'], 'c', 'a', WITH_REUSE)).toEqual(['a', 'c']);
});

test('without images both buffers are empty', () => {
  expect(assignImageBuffers(['a', 'b'], null, null, WITH_REUSE)).toEqual(EMPTY_IMAGE_BUFFERS);
});

test('without canReuseBuffer, an image takes a new buffer', () => {
  expect(assignImageBuffers([null, 'a'], 'b', 'a', { canReuseBuffer: false })).toEqual([null, 'a', 'b']);
});
