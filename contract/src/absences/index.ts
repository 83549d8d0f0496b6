export * from './refusals';
export * from './schemas';
export * from './totals';
export * from './types';
