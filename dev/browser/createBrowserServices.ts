import type { Services } from '@/lib/services';
import { createDeviceServices } from '@/lib/services/createDeviceServices';

import { downloadFile, pickFile, readAssetBase64 } from './browserFiles';
import type { DevHandle, TemporaryFile } from './types';

/** Keeps the device's SQLite, clipboard and ids, and records the rest on `handle`. */
export function createBrowserServices(handle: DevHandle): Services {
  const deviceServices = createDeviceServices();

  async function writeTemporaryFile(file: TemporaryFile): Promise<string> {
    const uri = `memory:${file.fileName}`;
    handle.temporaryFiles[uri] = file;
    return uri;
  }

  return {
    ...deviceServices,
    sharing: {
      ...deviceServices.sharing,
      async shareFile(uri, fileType) {
        const file = handle.temporaryFiles[uri];
        if (!file) throw new Error(`shareFile found no file: uri=${uri}`);
        handle.sharedFiles.push({ ...file, fileType });
        const suffix = fileType === 'pdf' ? '.html' : '';
        downloadFile(file.fileName + suffix, file.content);
      },
      async shareText(message) {
        handle.sharedTexts.push(message);
      },
    },
    files: {
      pickFile,
      readAssetBase64,
      writeTemporaryText: (fileName, content) =>
        writeTemporaryFile({ fileName, content }),
      writeTemporaryPdf: (fileName, { html, ...pageSize }) =>
        writeTemporaryFile({ fileName, content: html, pageSize }),
      async deleteTemporaryFiles() {
        handle.temporaryFiles = {};
      },
    },
    device: {
      triggerHaptic: () => undefined,
      setKeepAwake(isEnabled) {
        handle.isKeepAwakeEnabled = isEnabled;
      },
    },
  };
}
