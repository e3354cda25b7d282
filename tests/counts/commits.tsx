const mockCommitListeners = new Set();

// Wraps the real stack, which holds every screen, in a profiler.
jest.mock('@/components/navigation/RootStack', () => {
  const { Profiler } = require('react');
  const { RootStack } = jest.requireActual('@/components/navigation/RootStack');
  return {
    RootStack: () => (
      <Profiler id="app" onRender={() => mockCommitListeners.forEach((listener) => listener())}>
        <RootStack />
      </Profiler>
    ),
  };
});

/** Runs `action` and returns the result of `readValue` at each React commit. */
export async function recordCommits(readValue, action) {
  const values = [];
  const recordValue = () => values.push(readValue());
  mockCommitListeners.add(recordValue);
  try {
    await action();
  } finally {
    mockCommitListeners.delete(recordValue);
  }
  return values;
}
