import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FakeOptions } from './fakeOptions';

/** Where the fake phone points. Its sensors and its camera both read it. The heading is magnetic. */
export type FakePoseStore = StoreApi<FakeOptions['pose']>;

export function createFakePoseStore({ pose }: FakeOptions): FakePoseStore {
  return createStore(() => pose);
}
