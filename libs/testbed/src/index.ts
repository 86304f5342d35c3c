export * from './browser';
export * from './build';
export * from './ports';
export * from './postgres';
export * from './programs';
export * from './redis';
export * from './server-process';
export * from './yvo';
