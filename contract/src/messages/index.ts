export * from './attachments';
export * from './conversations';
export * from './excuses';
export * from './messages';
export * from './refusals';
