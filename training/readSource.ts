import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const CACHE_DIRECTORY = path.join(__dirname, 'sources');

/** Reads the fields of each row of a TSV file, without its header. */
export function readRows(file: string): string[][] {
  const [, ...rows] = readFileSync(file, 'utf8').trim().split('\n');
  return rows.map((row) => row.split('\t'));
}

/** Reads a file of a GitHub repository, and downloads it if it is not in the cache. */
export async function readSource(
  repository: string,
  commit: string,
  filePath: string
): Promise<string> {
  const encodedPath = filePath.split('/').map(encodeURIComponent).join('/');
  const url = `https://raw.githubusercontent.com/${repository}/${commit}/${encodedPath}`;
  const cacheFile = path.join(
    CACHE_DIRECTORY,
    createHash('sha256').update(url).digest('hex')
  );
  if (!existsSync(cacheFile)) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(cacheFile, await response.text());
  }
  return readFileSync(cacheFile, 'utf8');
}
