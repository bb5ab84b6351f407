import type { Storage } from '@/storage';

export interface ClipboardService {
  /** True where reading would prompt, so that the system's paste button must be used. */
  isPasteButtonRequired: boolean;
  /** Resolves to an empty string when the clipboard holds no text. */
  readText(): Promise<string>;
  /** Rejects when the write fails. */
  writeText(text: string): Promise<void>;
  /** Rejects when the write fails. */
  writeHtml(html: string): Promise<void>;
}

export type SharedFileType = 'text' | 'json' | 'pdf';

export type IncomingShare =
  { kind: 'text'; text: string } | { kind: 'link' } | { kind: 'unsupported' };

/** The share methods resolve when the sheet is dismissed and reject on a failure. */
export interface SharingService {
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
  shareText(message: string): Promise<void>;
  hasIncomingShare(): boolean;
  /** Reads what another app shared. A share with no text payload is `unsupported`. */
  getIncomingShare(): IncomingShare;
  clearIncomingShare(): void;
}

export type PickFileResult =
  | { status: 'picked'; name: string; bytes: Uint8Array }
  | { status: 'too_large' }
  | { status: 'cancelled' };

export interface PdfDocument {
  html: string;
  /** Page dimensions in points. */
  width: number;
  height: number;
}

/** A `fileName` must come from `createFileName`. Write methods resolve to the file URI. */
export interface FileService {
  /** Deletes the picker's cached copy before it settles. */
  pickFile(maxByteCount: number): Promise<PickFileResult>;
  writeTemporaryText(fileName: string, text: string): Promise<string>;
  writeTemporaryPdf(fileName: string, document: PdfDocument): Promise<string>;
  deleteTemporaryFiles(): Promise<void>;
  /** Reads a bundled asset, such as a font, by its module id. */
  readAssetBase64(moduleId: number): Promise<string>;
}

export type HapticKind = 'selection' | 'success' | 'warning';

/** Failures are ignored, because no result depends on these effects. */
export interface DeviceService {
  triggerHaptic(kind: HapticKind): void;
  setKeepAwake(isEnabled: boolean): void;
}

export interface Services {
  storage: Storage;
  clipboard: ClipboardService;
  sharing: SharingService;
  files: FileService;
  device: DeviceService;
  /** Returns a version 4 UUID. */
  createId(): string;
}
