import type { CoverageSuggestion } from '@/lib/radar/coverage';

export type NoticeDestination = 'map' | 'overlays' | 'appSettings' | 'locationSettings';

export type NoticeAction = { label: string; destination: NoticeDestination } | CoverageSuggestion;

export interface Notice {
  topic: 'sensors' | 'calibration' | 'offline' | 'radar' | 'clock' | 'location' | 'camera';
  message: string;
  /** A second line: the cause or the consequence. */
  detail?: string;
  /** What a screen reader announces in place of a `message` that changes during playback. */
  announcement?: string;
  action?: NoticeAction;
  isDismissible?: boolean;
}

export const OPEN_APP_SETTINGS = { label: 'Open settings', destination: 'appSettings' } as const;

/** Returns the first of `notices` that the user has not dismissed. */
export function selectNotice(notices: (Notice | null)[], dismissedMessages: string[]): Notice | null {
  const isDismissed = ({ isDismissible = false, message }: Notice): boolean =>
    isDismissible && dismissedMessages.includes(message);
  return notices.find((notice) => notice && !isDismissed(notice)) ?? null;
}
