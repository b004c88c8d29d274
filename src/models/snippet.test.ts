import { toSearchTerms } from './searchText';
import { buildSnippet } from './snippet';

function renderSnippet(text, query) {
  return buildSnippet(text, toSearchTerms(query))
    .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join('');
}

it.each([
  ['Le Café noir', 'CAFE', 'Le [Café] noir'],
  ['Cafe\u0301 noir', 'café', '[Cafe\u0301] noir'],
  ['Große Straße hier', 'strasse hier', 'Große [Straße] [hier]'],
  ['ﬁne 😀 İstanbul', 'istanbul', 'ﬁne 😀 [İstanbul]'],
  ['ΟΔΟΣ', 'οδος', '[ΟΔΟΣ]'],
  ['明天去银行办事', '银行', '明天去[银行]办事'],
  ['오늘 한국 여행', '한국', '오늘 [한국] 여행'],
  ['I don’t know', "don't", 'I [don’t] know'],
  ['banana', 'ana ban', '[banana]'],
  ['a.* b', '.*', 'a[.*] b'],
])('highlights in %j the match of %j', (text, query, expected) => {
  expect(renderSnippet(text, query)).toBe(expected);
});

it('cuts a long text at a word before the match', () => {
  const snippet = renderSnippet(`${'before '.repeat(100)}kettle${' after'.repeat(100)}`, 'kettle');
  expect(snippet).toMatch(/^…(before ){2,3}\[kettle\] after.*…$/);
});

it('starts at the line that has the match', () => {
  expect(renderSnippet('First line\nThe kettle\nLast', 'kettle')).toBe('The [kettle] Last');
});

it('returns the beginning of a text without a match', () => {
  expect(renderSnippet('One\nTwo', 'kettle')).toBe('One Two');
});

it('does not cut a surrogate pair', () => {
  expect(renderSnippet(`${'😀'.repeat(300)}x${'😀'.repeat(300)}`, 'x')).toMatch(/^…😀+\[x\]😀+…$/u);
});
