import * as fc from 'fast-check';
import { marked } from 'marked';

import { renderHtml, renderMarkdown } from '..';
import { escapeHtml } from '../html';
import { createLeadSpan, createSection } from './createSection';

const NEWSLETTER = [
  createSection('Subject', 'Raising prices'),
  createSection(
    'Cost it',
    createLeadSpan('Start here:'),
    '\n- Flour\n- Butter\n\nThen add.'
  ),
  createSection('Sign-off', 'Thanks for reading,\nSam'),
];
const BLOG_OUTLINE = [
  createSection('Title', 'Raising prices'),
  createSection('Why this matters', 'We lost money.'),
  createSection('Point', createLeadSpan('Cost every recipe. '), 'It took two evenings.'),
  createSection('Point', createLeadSpan('Cut the menu.'), '\n1. Count\n2. Drop'),
  createSection('Takeaway', 'Charge enough.'),
];

function createTakeaway(text: string) {
  return [createSection('Takeaway', text)];
}

/** Parses `markdown` and removes the differences from `escapeHtml` that are not visible. */
function parseMarkdown(markdown: string) {
  return marked
    .parse(markdown, { async: false })
    .replace(/<\/?a\b[^>]*>|\n/g, '')
    .replaceAll('&quot;', '"')
    .replaceAll('&#39;', "'");
}

describe('renderHtml', () => {
  test('renders a newsletter', () => {
    expect(renderHtml('newsletter', NEWSLETTER).split('\n')).toEqual([
      '<meta charset="utf-8">',
      '<h1 dir="auto">Raising prices</h1>',
      '<h2 dir="auto">Cost it</h2>',
      '<p dir="auto">Start here:</p>',
      '<ul dir="auto"><li>Flour</li><li>Butter</li></ul>',
      '<p dir="auto">Then add.</p>',
      '<p dir="auto">Thanks for reading,<br>Sam</p>',
    ]);
  });

  test("renders a blog outline's points as one list with bold leads", () => {
    expect(renderHtml('blog_outline', BLOG_OUTLINE)).toContain(
      '<ul dir="auto"><li><strong>Cost every recipe.</strong> It took two evenings.</li>' +
        '<li><strong>Cut the menu.</strong>' +
        '<ol dir="auto" start="1"><li>Count</li><li>Drop</li></ol></li></ul>'
    );
  });

  test('retains a newsletter heading that equals a structural label', () => {
    const sections = [NEWSLETTER[0], createSection('Sign-off', 'Get it.'), NEWSLETTER[2]];

    expect(renderHtml('newsletter', sections)).toContain('>Sign-off</h2>');
  });

  test('retains list numbers that are out of sequence', () => {
    const html = renderHtml('blog_outline', createTakeaway('3. Weigh\n7. Price'));

    expect(html.match(/start="\d+"/g)).toEqual(['start="3"', 'start="7"']);
  });

  test('escapes markup in headings, leads and text', () => {
    const markup = '<img src=x> &amp;';
    const sections = [
      createSection('Title', markup),
      createSection('Point', createLeadSpan(markup), ` ${markup}`),
    ];

    const html = renderHtml('blog_outline', sections);

    expect(html.match(/&lt;img src=x&gt; &amp;amp;/g)).toHaveLength(3);
  });

  test('treats Windows line endings as newlines', () => {
    expect(renderHtml('blog_outline', createTakeaway('a\r\n\r\n- b\r\n- c'))).toBe(
      renderHtml('blog_outline', createTakeaway('a\n\n- b\n- c'))
    );
  });
});

describe('renderMarkdown', () => {
  test('renders a newsletter', () => {
    expect(renderMarkdown('newsletter', NEWSLETTER).split('\n\n')).toEqual([
      '# Raising prices',
      '## Cost it',
      'Start here:',
      '- Flour\n- Butter',
      'Then add.',
      'Thanks for reading,  \nSam\n',
    ]);
  });

  test('renders a blog outline', () => {
    expect(renderMarkdown('blog_outline', BLOG_OUTLINE).split('\n\n')).toEqual([
      '# Raising prices',
      '## Why this matters',
      'We lost money.',
      '- **Cost every recipe.** It took two evenings.\n- **Cut the menu.**',
      '  1. Count\n  2. Drop',
      '## Takeaway',
      'Charge enough.\n',
    ]);
  });

  test('adds no escape to ordinary prose', () => {
    const text = 'Q&A: snake_case costs $6.10 (up 18%) - really! #1 in C#.';

    expect(renderMarkdown('blog_outline', createTakeaway(text))).toContain(text);
  });

  test('writes a URL as an autolink with its address unchanged', () => {
    const sections = createTakeaway('See (https://example.com/~a/_b_(c)).');

    expect(renderMarkdown('blog_outline', sections)).toContain(
      'See (<https://example.com/~a/_b_(c)>).'
    );
  });

  test('emphasises a lead that no space follows', () => {
    const sections = [createSection('Point', createLeadSpan('先算成本。'), '再调价。')];

    expect(parseMarkdown(renderMarkdown('blog_outline', sections))).toContain(
      '<strong>先算成本。</strong>再调价。'
    );
  });

  const syntaxText = fc
    .array(fc.constantFrom(...'\\`*_[]()<>~|&#+=-!.:;1aé ', '&amp;', '<b>', '---'), {
      minLength: 1,
    })
    .map((tokens) => tokens.join('').trim().replace(/ +/g, ' '))
    .filter((text) => text !== '' && !/^([-*]|\d\d?[.)]) /.test(text));

  test('any Markdown syntax in a heading, a lead or a paragraph stays text', () => {
    fc.assert(
      fc.property(syntaxText, (text) => {
        const sections = [
          createSection('Title', text),
          createSection('Point', createLeadSpan(text)),
          createSection('Takeaway', `${text}\n${text}`),
        ];
        const html = escapeHtml(text);

        expect(parseMarkdown(renderMarkdown('blog_outline', sections))).toBe(
          `<h1>${html}</h1><ul><li><strong>${html}</strong></li></ul>` +
            `<h2>Takeaway</h2><p>${html}<br>${html}</p>`
        );
      }),
      { numRuns: 2000, seed: 1 }
    );
  });
});
