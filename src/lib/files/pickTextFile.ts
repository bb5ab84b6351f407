import type { FileService } from '@/lib/services';

export type PickTextFileResult =
  | { status: 'picked'; name: string; text: string }
  | { status: 'cancelled' | 'too_large' | 'not_text' };

/** Removes a byte-order mark. Returns null when `bytes` is not valid UTF-8. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

export async function pickTextFile(
  files: FileService,
  maxByteCount: number
): Promise<PickTextFileResult> {
  const result = await files.pickFile(maxByteCount);
  if (result.status !== 'picked') return result;
  const text = decodeUtf8(result.bytes);
  // U+0000 is valid UTF-8, but occurs only in binary files and UTF-16 text.
  if (text === null || text.includes('\0')) return { status: 'not_text' };
  return { status: 'picked', name: result.name, text };
}
