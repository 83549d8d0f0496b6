export * from './account';
export * from './codes';
export * from './credentials';
export * from './refusals';
