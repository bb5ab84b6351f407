export {
  applyRevision,
  generateVariant,
  getSourceAnalysis,
  type DraftOutput,
} from './draftOutput';
export { hasSource } from './draftStore';
export { selectOutputCount } from './libraryStore';
export { findRevision } from './revisions';
export * from './StoresProvider';
export { useDraftOutput } from './useDraftOutput';
