import fc from 'fast-check';
import { buildJournalEntry } from '../../../test/builders';
import { convertMarkdownToHtml } from '../imports/convertMarkdownToHtml';
import { convertHtmlToText, escapeHtmlText, sanitizeJournalHtml } from '../journalHtml';
import { formatEntryAsMarkdown } from './markdownExport';

function formatBody(body) {
  return formatEntryAsMarkdown(buildJournalEntry({ title: '', body }), '')
    .slice('## '.length)
    .trim();
}

it.each([
  ['<p>A <b>bold </b>and <i>quiet</i>, <code>a*b</code></p>', 'A **bold** and *quiet*, `a*b`'],
  ['<p>un<b>believ</b>able <u>view</u></p>', 'un<b>believ</b>able <u>view</u>'],
  ['<p>One</p><p>Two</p><br><p>Three</p>', 'One  \nTwo\n\nThree'],
  [
    '<h1>Plan</h1><ol><li>Pack</li><li>Go</li></ol><ul><li>Map</li></ul>',
    '### Plan\n\n1. Pack\n2. Go\n\n- Map',
  ],
  ['<blockquote><p>Be kind</p></blockquote>', '> Be kind'],
  ['<p># 1 * &lt;img&gt;</p>', '\\# 1 \\* \\<img>'],
])('formats %s', (body, expectedMarkdown) => {
  expect(formatBody(body)).toBe(expectedMarkdown);
});

it('writes Markdown that renders as the same text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab1 .*_#-+>`[]()<&;~|=!\\'), maxLength: 8 });
  const run = fc
    .tuple(fc.constantFrom('span', 'b', 'i', 's', 'code'), text)
    .map(([tag, value]) => `<${tag}>${escapeHtmlText(value)}</${tag}>`);
  const line = fc
    .tuple(fc.constantFrom('p', 'li', 'h2', 'blockquote'), fc.array(run, { maxLength: 3 }))
    .map(([tag, runs]) => `<${tag}>${runs.join('')}</${tag}>`);
  const getCharacters = (html) => convertHtmlToText(html).replace(/\s/g, '');
  fc.assert(
    fc.property(fc.array(line, { maxLength: 4 }), (lines) => {
      const body = sanitizeJournalHtml(lines.join(''));
      expect(getCharacters(convertMarkdownToHtml(formatBody(body)))).toBe(getCharacters(body));
    }),
    { seed: 8, numRuns: 500 },
  );
});
