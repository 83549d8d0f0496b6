export * from './averages';
export * from './classOverview';
export * from './labels';
export * from './refusals';
export * from './roster';
export * from './schemas';
export * from './subjectSummaries';
export * from './types';
