import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';

import { showToast } from './toastStore';

/** Raise this, and convert older states in `migrate`, when a stored field changes its name or meaning. */
const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  state: z.looseObject({}),
  version: z.number().catch(STORAGE_FORMAT_VERSION),
});

export type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/** Returns null, which selects the defaults, for text that holds no state object. */
function parseEnvelope(json: string | null): StorageValue<unknown> | null {
  try {
    return json === null ? null : envelopeSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

const storage: PersistStorage<unknown> = {
  getItem: async (key) => parseEnvelope(await AsyncStorage.getItem(key)),
  setItem: (key, envelope) =>
    AsyncStorage.setItem(key, JSON.stringify(envelope)).catch(() =>
      showToast('Couldn’t save your changes. Your storage may be full.'),
    ),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** The store holds the defaults of `schema` until `loadStoredState` resolves. */
export function createPersistedStore<State>(key: string, schema: z.ZodType<State>): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], unknown>(() => schema.parse({}), {
      name: key,
      version: STORAGE_FORMAT_VERSION,
      storage,
      skipHydration: true,
      migrate: (storedState) => storedState,
      merge: (storedState) => schema.parse(storedState ?? {}),
    }),
  );
}
