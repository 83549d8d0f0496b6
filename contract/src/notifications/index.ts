export * from './alerts';
export * from './refusals';
