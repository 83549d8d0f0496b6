export * from './inviteCodes';
export * from './invitees';
export * from './refusals';
