export { databases } from '@/platform/databases';
export { instanceLock } from '@/platform/instanceLock';
export { keyStore } from '@/platform/keyStore';

export * from '../../test/storageContract';
