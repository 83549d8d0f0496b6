export * from './meetings';
export * from './refusals';
export * from './schemas';
export * from './timetable';
export * from './types';
