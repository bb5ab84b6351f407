/** Regex source for one emoji code point with its variation selector and joiner. */
export const EMOJI_SOURCE = String.raw`(?:[\uD83C-\uD83E][\uDC00-\uDFFF]|[\u2600-\u27BF\u2B05-\u2B55])[\uFE0F\u200D]*`;
