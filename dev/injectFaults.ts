import type { Services } from '@/lib/services';
import type { Storage } from '@/storage';

import { STORAGE_METHOD_NAMES } from './switches';
import type { FaultName, Switches } from './switches';

type AsyncMethod<Arguments extends unknown[], Result> = (
  ...methodArguments: Arguments
) => Promise<Result>;

/** Reads `switches.faultNames` on every call, so it can be reassigned at run time. */
export function injectFaults(services: Services, switches: Switches): Services {
  const { storage, clipboard, sharing, files } = services;

  function wrapMethod<Arguments extends unknown[], Result>(
    faultName: FaultName,
    method: AsyncMethod<Arguments, Result>,
    delayMs = 0
  ): AsyncMethod<Arguments, Result> {
    return async (...methodArguments) => {
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (switches.faultNames.includes(faultName)) {
        throw new Error(`Injected fault: faultName=${faultName}`);
      }
      return method(...methodArguments);
    };
  }

  const storageMethods = STORAGE_METHOD_NAMES.map((methodName) => [
    methodName,
    wrapMethod<never, unknown>(methodName, storage[methodName], switches.storageDelayMs),
  ]);

  return {
    ...services,
    storage: Object.fromEntries(storageMethods) as Storage,
    clipboard: {
      ...clipboard,
      readText: wrapMethod('clipboard', clipboard.readText),
      writeText: wrapMethod('clipboard', clipboard.writeText),
      writeHtml: wrapMethod('clipboard', clipboard.writeHtml),
    },
    sharing: {
      ...sharing,
      shareFile: wrapMethod('share', sharing.shareFile),
      shareText: wrapMethod('share', sharing.shareText),
    },
    files: {
      ...files,
      pickFile: wrapMethod('pickFile', files.pickFile),
      writeTemporaryPdf: wrapMethod('pdf', files.writeTemporaryPdf),
    },
  };
}
