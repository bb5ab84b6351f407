import { randomUUID } from 'expo-crypto';

import { createSqliteStorage } from '@/storage';

import { readAssetBase64 } from './device/assets';
import { clipboardService } from './device/clipboard';
import { openDatabase } from './device/database';
import { pickFile } from './device/documentPicker';
import { triggerHaptic } from './device/haptics';
import {
  clearIncomingShare,
  getIncomingShare,
  hasIncomingShare,
} from './device/incomingShare';
import { setKeepAwake } from './device/keepAwake';
import { writeTemporaryPdf } from './device/print';
import { shareFile, shareText } from './device/shareSheet';
import { deleteTemporaryFiles, writeTemporaryText } from './device/temporaryFiles';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    storage: createSqliteStorage(openDatabase),
    clipboard: clipboardService,
    sharing: {
      shareFile,
      shareText,
      hasIncomingShare,
      getIncomingShare,
      clearIncomingShare,
    },
    files: {
      pickFile,
      writeTemporaryText,
      writeTemporaryPdf,
      deleteTemporaryFiles,
      readAssetBase64,
    },
    device: { triggerHaptic, setKeepAwake },
    createId: randomUUID,
  };
}
