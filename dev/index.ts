import { registerApp } from '@/App';

import { createFakeDependencies } from './fakes/createFakeDependencies';

registerApp(createFakeDependencies(JSON.parse(process.env.EXPO_PUBLIC_FAKE_OPTIONS || '{}')));
