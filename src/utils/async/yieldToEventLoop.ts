/** Lets touches and rendering through. React Native's setImmediate is a microtask, and would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
