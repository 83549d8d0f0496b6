export * from './colors';
export * from './context';
export type { IconName } from './icons';
export * from './spacing';
export * from './typography';
