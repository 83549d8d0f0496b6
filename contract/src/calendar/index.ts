export * from './entries';
export * from './eventForm';
export * from './events';
export * from './eventTimes';
export * from './refusals';
export * from './reminders';
