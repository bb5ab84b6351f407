/**
 * `marked` builds its grammar when it loads, so it is required only for a Markdown source.
 * The module is JavaScript because TypeScript sources use static imports only.
 * @returns {import('marked').Lexer}
 */
export function createLexer() {
  const { Lexer } = require('marked');
  return new Lexer();
}
