import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import type { RadarFeed } from '@/lib/feed/radarFeed';
import { useVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { useRefreshFeeds } from '@/lib/hooks/useRefreshFeeds';
import { describeFailure } from '@/lib/text/feedLabels';

import { MissingVantageMessage } from './MissingVantageMessage';

/** The loading, empty and error states, shown while there is no frame to draw. */
export function ArStateCard({ feed }: { feed: RadarFeed | null }): ReactNode {
  const vantage = useVantagePoint();
  const refreshFeeds = useRefreshFeeds();

  if (!vantage || !feed) return <MissingVantageMessage />;
  if (feed.isAwaitingFirstFrame) {
    const description = feed.failure === 'timeout' ? 'Your connection is slow. Still trying.' : undefined;
    return <StateMessage icon="spinner" title="Loading radar" description={description} />;
  }
  return (
    <StateMessage
      icon={feed.failure ? 'cloud-offline-outline' : 'radio-outline'}
      title="No radar data available"
      description={describeFailure(feed.failure) ?? 'This radar has no recent images.'}
    >
      <Button label="Retry" onPress={refreshFeeds} />
    </StateMessage>
  );
}
