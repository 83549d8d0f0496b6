export * from './fields';
export * from './refusals';
export * from './schemas';
export * from './types';
