import { registerApp } from '@/App';
import { createNativeDependencies } from '@/lib/native/createNativeDependencies';

registerApp(createNativeDependencies());
