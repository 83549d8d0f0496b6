export * from './account';
export * from './refusals';
