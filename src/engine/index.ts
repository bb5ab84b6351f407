export { analyzeSource } from './analyze/analyzeSource';
export type { SourceAnalysis } from './analyze/types';
export * from './edit';
export { generateOutput } from './generateOutput';
export * from './limit/sourceLimit';
export type { SourceKind } from './parse/types';
export * from './render';
export { splitSentences } from './sentences/splitSentences';
export * from './types';
