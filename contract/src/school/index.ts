export * from './checklist';
export * from './defaults';
export * from './filters';
export * from './refusals';
export * from './schemas';
export * from './types';
export * from './years';
