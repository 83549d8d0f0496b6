export * from './refusals';
export * from './summary';
export * from './types';
