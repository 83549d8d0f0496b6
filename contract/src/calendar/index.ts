export * from './events';
export * from './eventTimes';
export * from './refusals';
