export { OverlayActions, OverlayBody } from './OverlayParts';
export { OverlayProvider, useOverlay } from './OverlayProvider';
export { useConfirm } from './useConfirm';
export { useMenu, type MenuItem } from './useMenu';
