export * from './directory';
export * from './records';
export * from './rows';
export * from './settings';
