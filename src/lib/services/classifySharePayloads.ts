import type { SharePayload } from 'expo-sharing';

import type { IncomingShare } from './types';

const URL_ONLY_PATTERN = /^https?:\/\/\S+$/i;

/** Text takes precedence, because a browser shares a selection with its page's URL. */
export function classifySharePayloads(payloads: SharePayload[]): IncomingShare {
  const isLink = ({ shareType, value }: SharePayload): boolean =>
    shareType === 'url' || (shareType === 'text' && URL_ONLY_PATTERN.test(value.trim()));
  // Android reports a shared text file as shareType `text` with its URI as the value.
  const isText = ({ shareType, value }: SharePayload): boolean =>
    shareType === 'text' &&
    value.trim() !== '' &&
    !/^(content|file):\/\/\S+$/.test(value);

  const texts = payloads
    .filter((payload) => isText(payload) && !isLink(payload))
    .map(({ value }) => value);
  if (texts.length > 0) return { kind: 'text', text: texts.join('\n\n') };
  return { kind: payloads.some(isLink) ? 'link' : 'unsupported' };
}
