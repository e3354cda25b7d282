import type { QueryClient } from '@tanstack/react-query';

const lastTaskByClient = new WeakMap<QueryClient, Promise<void>>();

/** `setImmediate` would start no task, because React Native runs it as a microtask. */
function waitForTimer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Lets queued sensor events run. The queries of `client` resume one at a time, in order: React Native queues all
 * due timers together, so no event would run between concurrent ones.
 */
export function waitForNextTask(client: QueryClient): Promise<void> {
  const task = (lastTaskByClient.get(client) ?? Promise.resolve()).then(waitForTimer);
  lastTaskByClient.set(client, task);
  return task;
}
