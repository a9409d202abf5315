/** Hands over each error that nothing else caught. One that ends the app waits for `keep` first. */
export type WatchUncaught = (keep: (error: unknown) => Promise<unknown>) => void;
