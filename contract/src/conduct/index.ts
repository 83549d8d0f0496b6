export * from './behaviour';
export * from './entries';
export * from './refusals';
