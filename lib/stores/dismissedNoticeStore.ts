import { create } from 'zustand';

/** A dismissal lasts until the app enters the background. */
export const useDismissedNoticeStore = create<{ messages: string[] }>(() => ({ messages: [] }));

export function clearDismissedNotices(): void {
  useDismissedNoticeStore.setState({ messages: [] });
}

export function dismissNotice(message: string): void {
  useDismissedNoticeStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}
