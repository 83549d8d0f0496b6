export * from './classNames';
export * from './plan';
export * from './refusals';
export * from './schemas';
