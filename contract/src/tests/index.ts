export * from './announcements';
export * from './limits';
export * from './refusals';
