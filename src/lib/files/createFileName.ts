const DEFAULT_BASE_NAME = 'Sixfold';

/** At most 4 bytes each, so that a name stays below the 255-byte file system limit. */
const MAX_CODE_POINT_COUNT = 50;

const APOSTROPHE_PATTERN = /['’]/g;
const LAST_WORD_PATTERN = /-[^-]*$/;
const WORD_PATTERN = new RegExp('[\\p{L}\\p{N}][\\p{L}\\p{N}\\p{M}]*', 'gu');

/** Joins the words of `title` with hyphens. `extension` has no leading period. */
export function createFileName(title: string, extension: string): string {
  const words = title
    .normalize('NFC')
    .replace(APOSTROPHE_PATTERN, '')
    .match(WORD_PATTERN);
  const codePoints = Array.from(words?.join('-') ?? DEFAULT_BASE_NAME);
  const baseName = codePoints.slice(0, MAX_CODE_POINT_COUNT).join('');
  const isTruncated = codePoints.length > MAX_CODE_POINT_COUNT;
  return `${isTruncated ? baseName.replace(LAST_WORD_PATTERN, '') : baseName}.${extension}`;
}
