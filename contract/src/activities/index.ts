export * from './meetings';
export * from './refusals';
export * from './schemas';
export * from './types';
