import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StateMessage } from '@/components/ui/StateMessage';

export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <ScrollScreen isStandalone>
      <StateMessage
        icon="compass-outline"
        title="Page not found"
        description="That link doesn’t lead anywhere in Rainward."
      >
        <Button label="Open AR View" onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </ScrollScreen>
  );
}
