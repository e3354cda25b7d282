import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import type { RadarFeed } from '@/lib/feed/radarFeed';
import { useVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { useRefreshFeeds } from '@/lib/hooks/useRefreshFeeds';

import { MissingVantageMessage } from './MissingVantageMessage';

/** Says why there is no rain to draw, and what to do about it. */
export function ArStateCard({ feed }: { feed: RadarFeed | null }): ReactNode {
  const vantage = useVantagePoint();
  const refreshFeeds = useRefreshFeeds();

  if (!vantage || !feed) return <MissingVantageMessage />;
  if (feed.status === 'loading') return <StateMessage icon="spinner" title="Loading radar" />;
  return (
    <StateMessage
      icon={feed.isNotReporting ? 'radio-outline' : 'cloud-offline-outline'}
      title="No radar data available"
      description={
        feed.isNotReporting ? 'This radar has no recent images.' : 'Check your connection and try again.'
      }
    >
      <Button label="Retry" onPress={refreshFeeds} />
    </StateMessage>
  );
}
