import { fireEvent, screen } from '@testing-library/react-native';

import { buildListingPage } from '@/scripts/support/listingPage';

import { location } from '../mocks/location';
import { buildFrames, radarServerMock } from '../mocks/radarServer';
import { getSlider, launchApp, navigateTo, pressControl } from '../support/app';

const mockKeepAwakeTags = new Set();

// The screen stays on while any component that called the hook is mounted.
jest.mock('expo-keep-awake', () => ({
  useKeepAwake(tag) {
    jest.requireActual('react').useEffect(() => {
      mockKeepAwakeTags.add(tag);
      return () => void mockKeepAwakeTags.delete(tag);
    }, [tag]);
  },
}));

test('the screen stays awake only while the AR View is visible', async () => {
  await launchApp();
  expect(mockKeepAwakeTags.size).toBe(1);

  await navigateTo('/settings');
  expect(mockKeepAwakeTags.size).toBe(0);
});

test('the playback slider remounts when its maximum changes, because iOS clamps to the previous one', async () => {
  radarServerMock.handleListing = (productId) =>
    new Response(buildListingPage(buildFrames(productId, { frameCount: 2 })));
  await launchApp();
  const previousSlider = getSlider('Radar image time');

  radarServerMock.reset();
  await pressControl('Refresh');

  const slider = getSlider('Radar image time');
  expect(slider.props).toMatchObject({ value: 5, maximumValue: 5 });
  expect(slider === previousSlider).toBe(false);
});

test('the radar picker keeps its keyboard inset when the query changes', async () => {
  const findInsetList = () =>
    screen.container.queryAll((node) => node.props.automaticallyAdjustKeyboardInsets)[0];
  await launchApp();
  await navigateTo('/radar-picker');
  const list = findInsetList();

  await fireEvent.changeText(screen.getByLabelText(/^Search/), 'a');

  // iOS sets the inset when the keyboard moves, so a list that mounts later has none.
  expect(list).toBeDefined();
  expect(findInsetList() === list).toBe(true);
});

test('a link to /permissions after the gate leaves one tab navigator and one position watch', async () => {
  await launchApp();

  await navigateTo('/permissions');
  await navigateTo('/permissions');

  expect(screen.getAllByTestId('ar-screen', { includeHiddenElements: true }).length).toBe(1);
  expect(location.watches).toHaveLength(1);
});
