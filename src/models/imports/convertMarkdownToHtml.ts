import { Marked, type Token } from 'marked';
import { escapeHtmlText } from '../journalHtml';
import { escapeLiteralMarkup } from './importedText';

const BLANK_LINE: Token = { type: 'html', raw: '', text: '<br>', pre: false, block: true };

function renderRawText(text: string): string {
  return escapeLiteralMarkup(text).replaceAll('\n', '<br>');
}

/** The editor puts no gap between paragraphs, so a blank line of the source must stay a line. */
function keepBlankLines(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    const isGap = token.type === 'space' && index > 0 && tokens[index - 1]?.type !== 'heading';
    return isGap ? BLANK_LINE : token;
  });
}

// The overrides keep as text what the journal's allowlist, or Markdown itself, would hide.
const parser = new Marked({
  breaks: true,
  hooks: { processAllTokens: keepBlankLines },
  renderer: {
    checkbox: ({ checked }) => (checked ? '☑ ' : '☐ '),
    hr: () => '<p>* * *</p>',
    html: ({ text }) => renderRawText(text),
    def: ({ raw }) => `<p>${renderRawText(raw)}</p>`,
    // Marked leaves text unescaped after an opening tag such as <code> or <script>.
    text: (token) =>
      token.type === 'text' && token.escaped === true && token.tokens === undefined
        ? renderRawText(token.text)
        : false,
  },
});

export function convertMarkdownToHtml(markdown: string): string {
  try {
    return parser.parse(markdown, { async: false });
  } catch {
    // The lexer is recursive, and thousands of nested quotes or lists overflow the stack.
    return escapeHtmlText(markdown).replaceAll('\n', '<br>');
  }
}
