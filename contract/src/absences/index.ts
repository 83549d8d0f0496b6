export * from './refusals';
export * from './labels';
export * from './rollCalls';
export * from './schemas';
export * from './totals';
export * from './types';
