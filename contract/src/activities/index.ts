export * from './meetings';
export * from './memberships';
export * from './refusals';
export * from './schemas';
export * from './timetable';
export * from './types';
