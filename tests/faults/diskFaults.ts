import { File } from 'expo-file-system';

const { write } = File.prototype;
const spies = [];

// `jest.restoreAllMocks` would also restore the spies of the shared setup.
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

function replaceMethod(prototype, methodName, implementation) {
  spies.push(jest.spyOn(prototype, methodName).mockImplementation(implementation));
}

export function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

export function failMethod(prototype, methodName) {
  replaceMethod(prototype, methodName, () => {
    throw new Error(`${methodName} failed: EIO`);
  });
}

/** Each write stores its first 100 bytes and then fails. */
export function fillDisk() {
  replaceMethod(File.prototype, 'write', async function (bytes) {
    await write.call(this, bytes.slice(0, 100));
    throw new Error('write failed: ENOSPC');
  });
}

/** Each write creates its file at once and resolves after `delayMs`. */
export function delayWrites(delayMs) {
  replaceMethod(File.prototype, 'write', async function (bytes) {
    await write.call(this, bytes);
    await waitForDelay(delayMs);
  });
}
