/** One contiguous edit: `nextText` is `prefix + insertedText + suffix`. */
export interface TextEdit {
  prefix: string;
  insertedText: string;
  suffix: string;
}

function isLowSurrogate(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  return code >= 0xdc00 && code <= 0xdfff;
}

/** Finds the edit by common prefix and suffix, neither of which splits a surrogate pair. */
export function findTextEdit(previousText: string, nextText: string): TextEdit {
  const maxLength = Math.min(previousText.length, nextText.length);
  let start = 0;
  while (start < maxLength && previousText[start] === nextText[start]) start += 1;
  if (start > 0 && isLowSurrogate(nextText, start)) start -= 1;

  const lengthChange = nextText.length - previousText.length;
  const minEnd = start + Math.max(0, lengthChange);
  let end = nextText.length;
  while (end > minEnd && nextText[end - 1] === previousText[end - 1 - lengthChange])
    end -= 1;
  if (isLowSurrogate(nextText, end)) end += 1;

  return {
    prefix: nextText.slice(0, start),
    insertedText: nextText.slice(start, end),
    suffix: nextText.slice(end),
  };
}
