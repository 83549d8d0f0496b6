export * from './items';
export * from './refusals';
