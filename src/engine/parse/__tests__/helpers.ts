import { parseSource } from '../parseSource';

/** The body sentences of `text`, without its title and headings. */
export function parseSentences(text: string) {
  return parseSource(text)
    .blocks.filter(({ kind }) => kind !== 'heading')
    .flatMap(({ sentences }) => sentences);
}

/** Each block of `text` as "kind: text". */
export function describeBlocks(text: string) {
  return parseSource(text).blocks.map(
    ({ kind, sentences }) => `${kind}: ${sentences.join(' ')}`
  );
}
