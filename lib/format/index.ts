export * from './dates';
export * from './identifiers';
export * from './numbers';
export * from './parsing';
export { getLocalizedText, type BilingualRecord, type FormatLanguage } from './language';
