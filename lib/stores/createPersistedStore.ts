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

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/** Returns null, which selects the defaults, for text that holds no state object. */
function parseEnvelope(json: string | null): StorageValue<unknown> | null {
  try {
    return json === null ? null : envelopeSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** The position is saved every 100 m, so a run of failures under one key is reported once. */
const failingKeys = new Set<string>();

async function writeEnvelope(key: string, envelope: StorageValue<unknown>): Promise<void> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify(envelope));
    failingKeys.delete(key);
  } catch {
    if (!failingKeys.has(key)) showToast('Rainward can’t save changes. Your storage may be full.');
    failingKeys.add(key);
  }
}

const storage: PersistStorage<unknown> = {
  getItem: async (key) => parseEnvelope(await AsyncStorage.getItem(key)),
  setItem: writeEnvelope,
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
