import type { InstanceLock } from './contract';

/** A phone runs the app only once. */
export const instanceLock: InstanceLock = { claim: async () => true };
