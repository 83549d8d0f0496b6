export * from './filters';
export * from './refusals';
export * from './types';
export * from './years';
