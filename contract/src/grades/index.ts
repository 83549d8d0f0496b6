export * from './averages';
export * from './classOverview';
export * from './exports';
export * from './labels';
export * from './refusals';
export * from './schemas';
export * from './subjectSummaries';
export * from './types';
