import { screen } from '@testing-library/react-native';

/** The fiber flag that React sets on a component that rendered. React DevTools reads the same flag. */
const PERFORMED_WORK_FLAG = 1;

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

function getRootFiber() {
  let fiber = screen.root.unstable_fiber;
  while (fiber.return) fiber = fiber.return;
  return fiber.stateNode.current;
}

function listChildFibers(fiber) {
  const children = [];
  for (let child = fiber.child; child; child = child.sibling) children.push(child);
  return children;
}

/** Returns the text under `fiber` as a screen reader would read it. */
function readText(fiber) {
  const props = fiber.memoizedProps;
  if (typeof props === 'string') return props;
  return props?.accessibilityLabel ?? listChildFibers(fiber).map(readText).join('');
}

function listRenders(fiber, hasRenderedAncestor = false) {
  const hasRendered = (fiber.flags & PERFORMED_WORK_FLAG) !== 0;
  // React reuses the fibers of a subtree that it skips, and their flags are from an earlier commit.
  const visitedChildren = fiber.child === fiber.alternate?.child ? [] : listChildFibers(fiber);
  const descendantRenders = visitedChildren.flatMap((child) =>
    listRenders(child, hasRenderedAncestor || hasRendered),
  );
  if (!hasRendered) return descendantRenders;

  const render = {
    name: fiber.type.name,
    props: fiber.memoizedProps,
    text: readText(fiber),
    hasRenderedAncestor,
  };
  return [render, ...descendantRenders];
}

/** Runs `action` and returns `{ name, props, text, hasRenderedAncestor }` for each component render. */
export async function recordRenders(action) {
  return (await recordCommits(() => listRenders(getRootFiber()), action)).flat();
}
