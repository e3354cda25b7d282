import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';

import { DependenciesContext } from '@/lib/dependencies';
import { createQueryClient, refreshFrames } from '@/lib/frames/queryClient';
import { useRadarFeeds } from '@/lib/hooks/useRadarFeeds';
import { createFileStore } from '@/lib/native/createFileStore';
import { createBomRadarSource } from '@/lib/source/bomRadarSource';
import { formatClockTime } from '@/lib/text/format';

import { NOW_MS, SYDNEY } from './feeds';
import './queryLog';
import { appState } from '../mocks/appState';
import { radarServerMock } from '../mocks/radarServer';

const SETTLE_STEP_COUNT = 12;

export const frameStore = createFileStore('frames');

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'queueMicrotask'] });
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
  [appState, radarServerMock].forEach((mock) => mock.reset());
});

afterEach(() => jest.clearAllTimers());

/** React renders only when an `act` ends, so time passes in steps. The last ones let immediate responses finish. */
export async function advanceSeconds(durationS) {
  const stepsMs = [...Array(durationS).fill(1000), ...Array(SETTLE_STEP_COUNT).fill(1)];
  for (const stepMs of stepsMs) await act(() => jest.advanceTimersByTimeAsync(stepMs));
}

/** Runs `useRadarFeeds` for Sydney without the app, on the shipped radar source, queries and file store. */
export async function renderFeed(initialProps = {}) {
  const queryClient = createQueryClient();
  const radarSource = createBomRadarSource({ baseUrl: 'https://radar.invalid', userAgent: 'Rainward' });
  const { result, rerender, unmount } = await renderHook(
    ({ frameCount = 1, otherRequests = [], ...options }) =>
      useRadarFeeds([{ product: SYDNEY, frameCount }, ...otherRequests], { isEnabled: true, ...options })[0],
    {
      initialProps,
      wrapper: ({ children }) => (
        <DependenciesContext value={{ radarSource, frameStore }}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </DependenciesContext>
      ),
    },
  );
  await advanceSeconds(0);

  return {
    getFeed: () => result.current,
    getFrameTimes: () => result.current.frames.map((frame) => formatClockTime(frame.timestamp)),
    setProps: (props) => rerender({ ...initialProps, ...props }).then(() => advanceSeconds(0)),
    async refreshFeed() {
      await act(() => refreshFrames(queryClient));
      await advanceSeconds(0);
    },
    unmount,
  };
}
