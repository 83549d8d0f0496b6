export * from './clashes';
export * from './lessons';
export * from './refusals';
export * from './schemas';
export * from './shifts';
export * from './types';
