export * from './alerts';
export * from './inbox';
