import fc from 'fast-check';
import { marked } from 'marked';
import {
  convertHtmlToText,
  escapeHtmlText,
  mergePlainText,
  sanitizeJournalHtml,
  toEditorHtml,
} from './journalHtml';

const STORED_BODY =
  '<h2>Café 😀</h2><p>One <b>bold</b> &amp; &lt;plain&gt;</p><br><ul><li>a</li><li></li><li>b</li></ul>' +
  '<blockquote><p>Said</p><br><p>twice</p></blockquote>';

describe('editor output', () => {
  it.each([
    [
      'iOS',
      '<html>\n<h2>Café 😀</h2>\n<p>One <b>bold</b> &amp; &lt;plain&gt;</p>\n<br>\n<ul>\n<li>a</li>\n<li>\u200B</li>\n' +
        '<li>b</li>\n</ul>\n<blockquote>\n<p>Said</p>\n<br>\n<p>twice</p>\n</blockquote>\n</html>',
    ],
    [
      'Android',
      '<html>\n<h2>Caf&#233; &#128512;</h2>\n<p>One <b>bo</b><b>ld</b> &amp; &lt;plain&gt;</p>\n<br>\n<ul>\n<li>a</li>\n' +
        '<li></li>\n<li>b</li>\n</ul>\n<blockquote>\n<p>Said</p>\n<br>\n<p>twice</p>\n</blockquote>\n<br>\n</html>',
    ],
    ['web', toEditorHtml(STORED_BODY)],
  ])('stores the same body for the %s editor', (_platform, html) => {
    expect(sanitizeJournalHtml(html)).toBe(STORED_BODY);
  });

  it.each([
    '<html>\n<p></p>\n</html>',
    '<html><br></html>',
    '<ul><li> </li></ul>',
    '<p>&nbsp;</p>',
  ])('stores nothing for the empty document %j', (html) =>
    expect(sanitizeJournalHtml(html)).toBe(''),
  );

  it('keeps leading and repeated spaces as literal no-break spaces', () => {
    expect(sanitizeJournalHtml('<p> a  b&nbsp; c</p>')).toBe('<p>\u00A0a\u00A0 b\u00A0 c</p>');
  });

  it('adds the address once to a link that Android splits by style', () => {
    const html =
      '<p><a href="https://a.example">one </a><b><a href="https://a.example">two</a></b>!</p>';
    expect(sanitizeJournalHtml(html)).toBe('<p>one <b>two</b> (https://a.example)!</p>');
  });

  it('keeps the state of a pasted checkbox list', () => {
    const html = '<ul data-type="checkbox"><li checked>milk</li><li>eggs</li></ul>';
    expect(sanitizeJournalHtml(html)).toBe('<ul><li>☑ milk</li><li>☐ eggs</li></ul>');
  });
});

describe('Markdown output', () => {
  it.each([
    ['[the map](https://a.example/?x=1&y=2)', '<p>the map (https://a.example/?x=1&amp;y=2)</p>'],
    ['www.a.example', '<p>www.a.example</p>'],
    [
      '![cat](https://a.example/c.png) ![](dayone-moment://1)',
      '<p>cat (https://a.example/c.png)</p>',
    ],
    ['one\ntwo', '<p>one</p><p>two</p>'],
    ['**a** *b*', '<p><b>a</b> <i>b</i></p>'],
    ['- a\n  - b\n\n- c', '<ul><li>a</li><li>b</li><li>c</li></ul>'],
    ['- [x] a\n- [ ] b', '<ul><li>☑ a</li><li>☐ b</li></ul>'],
    ['1984. A year', '<p>1984. A year</p>'],
    ['```\nif a:\n  b\n```', '<p><code>if a:</code></p><p><code>\u00A0 b</code></p>'],
    ['|a|b|\n|-|-|\n|1|2|', '<p>a | b</p><p>1 | 2</p>'],
    ['It\'s "fine"', '<p>It\'s "fine"</p>'],
  ])('keeps the text of %j', (markdown, expected) => {
    expect(sanitizeJournalHtml(marked.parse(markdown, { async: false, breaks: true }))).toBe(
      expected,
    );
  });
});

it('removes scripts, styles and attributes', () => {
  const html =
    '<p onclick="x()" style="color:red">a<script>x()</script><style>p{}</style><img onerror="x()"></p>';
  expect(sanitizeJournalHtml(html)).toBe('<p>a</p>');
});

it('converts a body to one line of text per block', () => {
  expect(convertHtmlToText(STORED_BODY)).toBe('Café 😀\nOne bold & <plain>\na\nb\nSaid\ntwice');
});

describe('properties', () => {
  const PARAMETERS = { seed: 7, numRuns: 1500 };
  const tagName = fc.constantFrom(
    ...'p h1 h2 ul ol li blockquote b i em code pre br hr div td tr span html codeblock'.split(' '),
  );
  const tag = fc.oneof(
    tagName.map((name) => `<${name}>`),
    tagName.map((name) => `</${name}>`),
    fc.constantFrom(
      '<ol start="3">',
      '<a href="https://a.example">',
      '</a>',
      '<input type="checkbox">',
    ),
  );
  const text = fc.oneof(
    fc.constantFrom(' ', '  ', '\n', '\t', '\u00A0', '&', '<', 'word', '😀', '&amp;'),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  const markup = fc
    .array(fc.oneof(tag, text, fc.constantFrom('&nbsp;', '&#10;', '\u200B', '<script>')), {
      maxLength: 30,
      size: 'max',
    })
    .map((parts) => parts.join(''));

  it('is idempotent', () => {
    fc.assert(
      fc.property(markup, (html) => {
        const sanitized = sanitizeJournalHtml(html);
        expect(sanitizeJournalHtml(sanitized)).toBe(sanitized);
      }),
      PARAMETERS,
    );
  });

  it('emits only allowed tags, without attributes', () => {
    const allowedTags = /<\/?(p|h[1-6]|ul|ol|li|blockquote|br|b|i|u|s|code)>/g;
    fc.assert(
      fc.property(markup, (html) => {
        expect(sanitizeJournalHtml(html).replace(allowedTags, '')).not.toMatch(/[<>]/);
      }),
      PARAMETERS,
    );
  });

  it('keeps every word in order, whatever the tags around it', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(tag, text), { maxLength: 20 }), (pairs) => {
        const html = pairs.map(([markupTag, value]) => markupTag + escapeHtmlText(value)).join('');
        const output = convertHtmlToText(sanitizeJournalHtml(html));
        let offset = 0;
        for (const word of pairs.flatMap(([, value]) => value.split(/\s+/))) {
          offset = output.indexOf(word, offset);
          expect(offset).toBeGreaterThanOrEqual(0);
          offset += word.length;
        }
      }),
      PARAMETERS,
    );
  });
});

describe('mergePlainText', () => {
  const storedText = 'Café 😀\nOne bold & <plain>\n\na\n\nb\nSaid\n\ntwice';

  it('returns the same HTML for the same text', () => {
    expect(mergePlainText(STORED_BODY, storedText)).toBe(STORED_BODY);
  });

  it('adds new lines as escaped paragraphs', () => {
    expect(mergePlainText(STORED_BODY, `${storedText}\n<b>\nconstructor`)).toBe(
      `${STORED_BODY}<p>&lt;b&gt;</p><p>constructor</p>`,
    );
  });
});
