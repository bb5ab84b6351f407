import { Asset } from 'expo-asset';

import type { PickFileResult } from '@/lib/services';

export function downloadFile(fileName: string, content: string): void {
  const anchor = document.createElement('a');
  anchor.download = fileName;
  anchor.href = URL.createObjectURL(new Blob([content]));
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

export async function pickFile(maxByteCount: number): Promise<PickFileResult> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return { status: 'cancelled' };
  if (file.size > maxByteCount) return { status: 'too_large' };
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { status: 'picked', name: file.name, bytes };
}

export async function readAssetBase64(moduleId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  if (!response.ok) throw new Error(`Asset request failed: status=${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}
