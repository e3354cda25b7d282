import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { HEADERLESS_OPTIONS } from './navigationOptions';

export function HeaderlessStack(): ReactNode {
  return <Stack screenOptions={HEADERLESS_OPTIONS} />;
}
