export * from './dates';
export * from './identifiers';
export * from './numbers';
export * from './parsing';
export type { FormatLanguage } from './language';
