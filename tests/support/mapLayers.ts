import { buildFeed } from './feeds';

/** Takes an overlay `state`, and the options of `buildFeed`. */
export function buildLayer({ state = 'shown', ...feedOptions } = {}) {
  const feed = buildFeed(feedOptions);
  return { radarId: feed.product.radar.id, state, feed, status: feed.status };
}
