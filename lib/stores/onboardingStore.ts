import { createPersistedStore } from './createPersistedStore';
import { onboardingSchema } from './storedSchemas';

export const useOnboardingStore = createPersistedStore('rainward.onboarding', onboardingSchema);
