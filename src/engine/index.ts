export * from './edit/sentenceRules';
export * from './types';
