import { parseSource } from '../parseSource';
import { describeBlocks, parseSentences } from './helpers';

const BODY = 'Seedlings need twelve hours of light, or they grow tall and fall over.';

describe('Markdown titles', () => {
  test.each([
    [
      'quoted YAML',
      '---\ntitle: "Seeds: a \\"short\\" guide"\n---',
      'Seeds: a "short" guide',
    ],
    [
      'folded YAML',
      '---\ntitle: >\n  Seeds for\n  spring\ndate: 2024\n---',
      'Seeds for spring',
    ],
    ['TOML', '+++\ntitle = "Seeds"\n+++', 'Seeds'],
    ['a title with emphasis', '---\ntitle: Seeds in *May*\n---', 'Seeds in May'],
    ['a title with an operator', '---\ntitle: A bed of 2 * 3\n---', 'A bed of 2 * 3'],
    [
      'an MDX export',
      "export const meta = {\n  views: 4,\n  title: 'A gardener\\'s year',\n}",
      "A gardener's year",
    ],
    ['a first-level heading', '# Seeds', 'Seeds'],
    ['a Notion export', '# Seeds\n\nCreated: March 3, 2024\nTags: garden', 'Seeds'],
    [
      'a heading that repeats the front matter',
      '---\ntitle: Seeds\n---\n# Seeds',
      'Seeds',
    ],
  ])('reads %s', (_, header, title) => {
    expect(parseSource(`${header}\n\n${BODY}`)).toMatchObject({
      title,
      sourceKind: 'markdown',
      blocks: [{ sentences: [BODY] }],
    });
  });

  test('ignores a title in a code block', () => {
    const code = "```\nexport const site = {\n  title: 'Demo',\n}\n```";
    expect(parseSource(`# Seeds\n\n${BODY}\n\n${code}`).title).toBe('Seeds');
  });

  test('keeps the first of several equal headings as a heading', () => {
    expect(parseSource(`## Light\n${BODY}\n## Water\n${BODY}`).title).toBeNull();
  });
});

describe('Markdown text', () => {
  test.each([
    ['a reference link', 'Sow [the beans][1] in May.\n\n[1]: https://example.org'],
    ['a link with a Liquid target', 'Sow [the beans]({% link beans.md %}) in May.'],
    ['a Hugo shortcode', 'Sow the beans in May.\n\n{{< figure src="a.png" >}}'],
    [
      'a Liquid code block',
      'Sow the beans in May.\n\n{% highlight sh %}\nsow --all\n{% endhighlight %}',
    ],
    ['inline HTML', '<p>Sow <a href="/b">the <b>beans</b></a> in May.</p>'],
    ['an MDX component', '<Intro>\n\nSow the beans in <Month>May</Month>.\n\n</Intro>'],
    ['an MDX comment', 'Sow the *beans* in May.\n\n{/* more */}'],
    [
      'an MDX import of several lines',
      "import {\n  Bed,\n} from './bed'\n\nSow the *beans* in May.",
    ],
    [
      'an empty component of several lines',
      'Sow the *beans* in May.\n\n<Photo\n  alt="Beans. Tall ones."\n  size={{ width: 4 }}\n/>',
    ],
    [
      'a tag with an expression',
      '<span\n  style={{ margin: 0 }}\n>Sow the beans in May.</span>',
    ],
    ['a custom element', '<tip-box>\n\tSow the *beans* in May.\n</tip-box>'],
    ['a footnote component', 'Sow the beans<Footnote>Runner beans.</Footnote> in May.'],
    ['Pandoc attributes', 'Sow the beans in May.\n\n![](a.png){width="40%"}'],
    ['a WordPress shortcode', '[pullquote side="a"]Sow the *beans* in May.[/pullquote]'],
    ['a comment', 'Sow the beans <!-- not\n\npeas --> in May.'],
    ['entities', 'Sow&nbsp;the b&#101;ans in May.'],
    ['a footnote', 'Sow the beans[^1] in May.\n\n[^1]: Runner beans.'],
    ['a linked superscript', 'Sow the beans [<sup>1</sup>](https://example.org) in May.'],
    ['a superscript after a period', 'Sow the *beans* in May.<sup>2</sup>'],
    ['a link to a footnote', 'Sow the beans[3](#note-3) in May.'],
    ['a table', 'Sow the beans in May.\n\n| a | b |\n| --- | --- |\n| 1 | 2 |'],
    ['a callout', '> [!tip] Timing\n> Sow the beans in May.'],
    ['a wiki link and an embed', 'Sow [[the beans]] in May.\n\n![[beans.png]]'],
    ['struck text', 'Sow the beans in ~~April~~ May.'],
    ['an image caption', 'Sow the beans in May.\n\n![](a.png)\n\n*My beans last year*'],
    ['a quotation credit', '> Sow the beans in May.\n>\n> — My neighbour'],
    ['a soft line break', 'Sow **the\nbeans** in\nMay.'],
  ])('removes %s', (_, text) => {
    expect(parseSentences(text)).toEqual(['Sow the beans in May.']);
  });

  test.each([
    ['arithmetic', 'The bed is 2*3*4 feet.'],
    ['approximate numbers', 'Wait ~5 days (or~6).'],
    ['a bare URL', 'See https://example.org/a_b_c?x=1&y=2 today.'],
    ['comparisons', 'Sow when soil <ten degrees warms to air >ten degrees.'],
    ['a line that opens with "export"', 'export default rates fell in May.'],
    ['a generic type', 'It returns List<String> values.'],
  ])('keeps %s', (_, sentence) => {
    expect(parseSentences(`# Seeds\n\n${sentence}`)).toEqual([sentence]);
  });

  test('keeps template syntax inside inline code', () => {
    expect(parseSentences('Type `{{ name }}` or `a == b == c` here.')).toEqual([
      'Type {{ name }} or a == b == c here.',
    ]);
  });

  test('decodes accented entities', () => {
    expect(parseSentences('# Caf\n\nEl c&oacute;digo del a&ntilde;o.')).toEqual([
      'El código del año.',
    ]);
  });

  test('keeps an indented paragraph', () => {
    expect(parseSentences(`# Seeds\n\n    ${BODY}`)).toEqual([BODY]);
  });
});

describe('Markdown structure', () => {
  test('removes the number of a heading', () => {
    expect(parseSource('# Seeds\n\n### Tip 2: Water less').blocks).toEqual([
      { kind: 'heading', depth: 3, isOrdered: true, sentences: ['Water less'] },
    ]);
  });

  test.each([
    ['4. Dig and 5. Rake', 'Dig and Rake'],
    ['Myth #2: Seeds need feeding', 'Myth: Seeds need feeding'],
    ['...most seeds are sown too deep', 'most seeds are sown too deep'],
  ])('reads the heading "%s" as "%s"', (heading, expected) => {
    expect(describeBlocks(`# Seeds\n\n## ${heading}`)).toEqual([`heading: ${expected}`]);
  });

  test('keeps the text after an export in a code block', () => {
    expect(
      parseSentences(`# Seeds\n\n\`\`\`\nexport const a = 1\n\`\`\`\n${BODY}`)
    ).toEqual([BODY]);
  });

  test('keeps a count in a heading', () => {
    expect(describeBlocks('# Seeds\n\n## 10 ways to sow')).toEqual([
      'heading: 10 ways to sow',
    ]);
  });

  test('reads a bold line as a heading', () => {
    expect(describeBlocks(`# Seeds\n\n**Light**\n${BODY}`)).toEqual([
      'heading: Light',
      `paragraph: ${BODY}`,
    ]);
  });

  test('records the bold prefix and depth of list items', () => {
    expect(
      parseSource('1. **Sow thinly.** Crowding kills.\n   - One per cell').blocks
    ).toMatchObject([
      { isOrdered: true, depth: 0, boldPrefix: 'Sow thinly.' },
      { kind: 'list_item', depth: 1 },
    ]);
  });

  test('records link texts', () => {
    expect(
      parseSource('Read [this guide](https://example.org) first.').blocks[0].linkTexts
    ).toEqual(['this guide']);
  });

  test('records emphasised spans of several words', () => {
    expect(
      parseSource('Sow *thinly*. ***Crowding kills seedlings.*** Water _from below_.')
        .blocks[0].emphasizedTexts
    ).toEqual(['Crowding kills seedlings.', 'from below']);
  });

  test('marks the block before removed code', () => {
    expect(
      parseSource('Run this:\n\n```\nsow\n```').blocks[0].precedesRemovedContent
    ).toBe(true);
  });

  test.each([
    '{% include photo.html src="bed.jpg" %}',
    '{{< youtube a1b2 >}}',
    '<object data="bed.swf"></object>',
    '<Photo src="bed.jpg" />',
  ])('marks the block before the embed %s', (embed) => {
    expect(parseSource(`Here is *my* bed:\n\n${embed}\n\n${BODY}`).blocks).toMatchObject([
      { precedesRemovedContent: true },
      { sentences: [BODY] },
    ]);
  });

  test('reads a Liquid quotation', () => {
    expect(describeBlocks(`{% blockquote Ana %}\n${BODY}\n{% endblockquote %}`)).toEqual([
      `quotation: ${BODY}`,
    ]);
  });

  test('reads text inside thousands of nested quotations', () => {
    expect(parseSentences(`${'> '.repeat(9000)}${BODY}`)).toEqual([BODY]);
  });
});
