import type { Draft, DraftBlock } from '../draft';

export function parsePlainText(text: string): Draft {
  const blocks = text.split('\n').map((line): DraftBlock => {
    const marker = /^\s*[•*-]\s+/.exec(line)?.[0] ?? '';
    return {
      kind: marker ? 'list_item' : 'paragraph',
      depth: 0,
      text: line.slice(marker.length),
    };
  });
  return { title: null, sourceKind: 'prose', blocks };
}
