export * from './colors';
export * from './context';
export * from './fontScale';
export type { IconName } from './icons';
export * from './spacing';
export * from './themedStyles';
export * from './typography';
