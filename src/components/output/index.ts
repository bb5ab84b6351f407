export { BeatTimeline, getBeatProgress } from './BeatTimeline';
export { FORMAT_ICONS } from './formatIcons';
export { LimitCounter } from './LimitCounter';
export { OutputButtons } from './OutputButtons';
export {
  describeOutputSize,
  describeSourceWordRatio,
  describeVariant,
  getOutputTitle,
} from './outputText';
export { OutputView } from './OutputView';
export type { DisplayedOutput } from './types';
export { useDeleteOutput } from './useDeleteOutput';
export { LibraryErrorState } from './LibraryErrorState';
export { SavedOutputGuard } from './SavedOutputGuard';
export { useMarkSavedSection } from './useMarkSavedSection';
