/** Lets queued sensor events run. `setImmediate` would not, because React Native runs it as a microtask. */
export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
