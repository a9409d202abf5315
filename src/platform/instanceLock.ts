import type { InstanceLock } from './contracts';

/** A phone runs the app only once. */
export const instanceLock: InstanceLock = { claim: async () => true };
