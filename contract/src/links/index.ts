export * from './links';
export * from './refusals';
export * from './url';
