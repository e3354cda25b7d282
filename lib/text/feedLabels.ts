import type { FailureCause } from '@/lib/source/requestError';

const FAILURE_DESCRIPTIONS: Record<FailureCause, string> = {
  network: 'Check your connection and try again.',
  timeout: 'Your connection timed out.',
  refused: 'The Bureau refused the request.',
  notFound: 'The Bureau refused the request. The radar data may have moved.',
  serverError: 'The Bureau’s service isn’t working right now.',
  unreadable: 'The radar data couldn’t be read. On public Wi-Fi, sign in first.',
};

export function describeFailure(cause: FailureCause | null): string | undefined {
  return cause ? FAILURE_DESCRIPTIONS[cause] : undefined;
}
