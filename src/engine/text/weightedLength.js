/**
 * twitter-text takes longer to load than the rest of the engine, so it is required on
 * first use. The module is JavaScript because TypeScript sources use static imports only.
 * @param {string} text
 * @returns {number} X's weighted length of `text`.
 */
export function getWeightedLength(text) {
  const twitterText = require('twitter-text');
  return (twitterText.default ?? twitterText).parseTweet(text).weightedLength;
}
