import { registerApp } from '@/App';

import { bindArrowKeys } from './arrowKeys';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { fakeOptionsSchema } from '../fakes/fakeOptions';
import { createFakePoseStore } from '../fakes/fakePoseStore';

export function registerFakeApp(): void {
  const storedOptions = JSON.parse(localStorage.getItem('fakeOptions') ?? '{}');
  const options = fakeOptionsSchema.parse({ turnRateDegPerS: 0, ...storedOptions });
  const poseStore = createFakePoseStore(options);
  bindArrowKeys(poseStore);
  registerApp(createFakeDependencies(options, poseStore));
}
