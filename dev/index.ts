import { registerApp } from '@/App';

import { createFakeDependencies } from './fakes/createFakeDependencies';
import { fakeOptionsSchema } from './fakes/fakeOptions';
import { createFakePoseStore } from './fakes/fakePoseStore';

const options = fakeOptionsSchema.parse(JSON.parse(process.env.EXPO_PUBLIC_FAKE_OPTIONS || '{}'));
registerApp(createFakeDependencies(options, createFakePoseStore(options)));
