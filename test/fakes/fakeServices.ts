import { randomUUID } from 'node:crypto';

import type {
  ClipboardService,
  FileService,
  HapticKind,
  IncomingShare,
  PdfDocument,
  Services,
  SharedFileType,
  SharingService,
} from '@/lib/services';

import { createFailureSwitch } from './failureSwitch';
import { createMemoryStorage } from './memoryStorage';
import type { MemoryStorage } from './memoryStorage';

interface TemporaryFile {
  fileName: string;
  /** The file's text, or the HTML of a PDF. */
  content: string;
  pageSize?: Omit<PdfDocument, 'html'>;
}

interface FakeState {
  clipboardText: string;
  /** Null unless the last write was `writeHtml`. */
  clipboardHtml: string | null;
  sharedTexts: string[];
  sharedFiles: (TemporaryFile & { fileType: SharedFileType })[];
  /** Keyed by URI. */
  temporaryFiles: Map<string, TemporaryFile>;
  /** Consumed by the next `pickFile` call. Null cancels the picker. */
  nextPickedFile: { name: string; content: string | Uint8Array } | null;
  /** Null when nothing was shared or the share was cleared. */
  incomingShare: IncomingShare | null;
  haptics: HapticKind[];
  isKeepAwakeEnabled: boolean;
}

type FallibleMethodName =
  | Exclude<keyof ClipboardService, 'isPasteButtonRequired'>
  | keyof SharingService
  | keyof FileService;

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Pass the `storage` of an earlier instance to simulate a restart. */
export function createFakeServices(storage: MemoryStorage = createMemoryStorage()) {
  const { failMethod, recoverMethod, throwIfFailing } =
    createFailureSwitch<FallibleMethodName>();
  const state: FakeState = {
    clipboardText: '',
    clipboardHtml: null,
    sharedTexts: [],
    sharedFiles: [],
    temporaryFiles: new Map(),
    nextPickedFile: null,
    incomingShare: null,
    haptics: [],
    isKeepAwakeEnabled: false,
  };

  function writeTemporaryFile(file: TemporaryFile) {
    const uri = `file:///cache/${file.fileName}`;
    state.temporaryFiles.set(uri, file);
    return uri;
  }

  const services: Services = {
    storage,
    clipboard: {
      isPasteButtonRequired: false,
      async readText() {
        throwIfFailing('readText');
        return state.clipboardText;
      },
      async writeText(text) {
        throwIfFailing('writeText');
        state.clipboardText = text;
        state.clipboardHtml = null;
      },
      async writeHtml(html) {
        throwIfFailing('writeHtml');
        state.clipboardText = '';
        state.clipboardHtml = html;
      },
    },
    sharing: {
      async shareFile(uri, fileType) {
        throwIfFailing('shareFile');
        const file = state.temporaryFiles.get(uri);
        if (!file) throw new Error(`shareFile found no file: uri=${uri}`);
        state.sharedFiles.push({ ...file, fileType });
      },
      async shareText(message) {
        throwIfFailing('shareText');
        state.sharedTexts.push(message);
      },
      hasIncomingShare: () => state.incomingShare !== null,
      getIncomingShare() {
        throwIfFailing('getIncomingShare');
        return state.incomingShare ?? { kind: 'unsupported' };
      },
      clearIncomingShare() {
        throwIfFailing('clearIncomingShare');
        state.incomingShare = null;
      },
    },
    files: {
      async pickFile(maxByteCount) {
        throwIfFailing('pickFile');
        const file = state.nextPickedFile;
        state.nextPickedFile = null;
        if (!file) return { status: 'cancelled' };
        const { name, content } = file;
        const bytes =
          typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content;
        if (bytes.length > maxByteCount) return { status: 'too_large' };
        return { status: 'picked', name, bytes };
      },
      async writeTemporaryText(fileName, text) {
        throwIfFailing('writeTemporaryText');
        return writeTemporaryFile({ fileName, content: text });
      },
      async writeTemporaryPdf(fileName, { html, ...pageSize }) {
        throwIfFailing('writeTemporaryPdf');
        return writeTemporaryFile({ fileName, content: html, pageSize });
      },
      async deleteTemporaryFiles() {
        throwIfFailing('deleteTemporaryFiles');
        state.temporaryFiles.clear();
      },
      async readAssetBase64(moduleId) {
        throwIfFailing('readAssetBase64');
        return Buffer.from(`asset ${moduleId}`).toString('base64');
      },
    },
    device: {
      triggerHaptic(kind) {
        state.haptics.push(kind);
      },
      setKeepAwake(isEnabled) {
        state.isKeepAwakeEnabled = isEnabled;
      },
    },
    createId: () => randomUUID(),
  };

  return { ...services, storage, state, failMethod, recoverMethod };
}
