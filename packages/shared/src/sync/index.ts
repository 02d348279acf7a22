export * from './memorySync';
export * from './mergeRecords';
export * from './mergeSettings';
export * from './readPush';
export * from './syncApi';
export * from './syncRecord';
