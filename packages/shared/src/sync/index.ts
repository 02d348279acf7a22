export * from './memorySync';
export * from './mergeRecords';
export * from './readPush';
export * from './syncApi';
export * from './syncRecord';
