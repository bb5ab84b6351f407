import type { SharedFileType } from '@/lib/services';

import type { FaultName } from '../switches';

export interface TemporaryFile {
  fileName: string;
  /** The file's text, or the print HTML of a PDF. */
  content: string;
  /** A PDF's page dimensions in points. */
  pageSize?: { width: number; height: number };
}

export interface DevHandle {
  sharedTexts: string[];
  sharedFiles: (TemporaryFile & { fileType: SharedFileType })[];
  /** Keyed by URI. */
  temporaryFiles: Record<string, TemporaryFile>;
  isKeepAwakeEnabled: boolean;
  /** Replaces the `fail` switch. An empty array restores every service. */
  setFaults(faultNames: FaultName[]): void;
}

declare global {
  interface Window {
    sixfoldDev: DevHandle;
  }
}
