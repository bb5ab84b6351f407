export * from './editSections';
export * from './sentenceRules';
export { getSourceWordRatio } from './sourceWordRatio';
