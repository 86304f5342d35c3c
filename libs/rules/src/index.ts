export * from './age';
export * from './distance';
export * from './fields';
export * from './profile';
export * from './text';
export * from './time';
