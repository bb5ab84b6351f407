import { parseJson } from '../parseJson';

/** Decodes a JSON string. A corrupt `column` is returned undecoded, to preserve its text. */
export function decodeTextColumn(column: string): string {
  const text = parseJson(column);
  return typeof text === 'string' ? text : String(column);
}
