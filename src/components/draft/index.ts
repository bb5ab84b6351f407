export { SourceGuard, type DraftScreenProps } from './SourceGuard';
export { SourceNotice } from './SourceNotice';
export { getLimitMessage, useReplaceSource } from './useReplaceSource';
export { WriteFailureBanner } from './WriteFailureBanner';
