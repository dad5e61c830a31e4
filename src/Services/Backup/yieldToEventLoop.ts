/** A timer and not a microtask, so that React renders and touches are handled. */
export const yieldToEventLoop = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));
