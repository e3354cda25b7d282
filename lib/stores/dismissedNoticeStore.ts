import { create } from 'zustand';

/** A dismissal lasts until the app restarts. */
export const useDismissedNoticeStore = create<{ messages: string[] }>(() => ({ messages: [] }));

export function dismissNotice(message: string): void {
  useDismissedNoticeStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}
