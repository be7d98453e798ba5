export type TokenKind = 'plain' | 'keyword' | 'function' | 'string' | 'number' | 'comment';

export interface Token {
  kind: TokenKind;
  text: string;
}

const KEYWORDS = new Set(
  `False None True and as assert async await break class continue def del elif else except
  finally for from global if import in is lambda nonlocal not or pass raise return try while
  with yield`.split(/\s+/),
);

// Closing quotes are optional. An unclosed string therefore matches at the first attempt,
// which keeps tokenizing linear in the length of the text.
export const STRING_PATTERN = [
  String.raw`"""(?:[^"\\]+|\\[^]?|"(?!""))*(?:""")?`,
  String.raw`'''(?:[^'\\]+|\\[^]?|'(?!''))*(?:''')?`,
  String.raw`"(?:[^"\\\n]+|\\[^]?)*"?`,
  String.raw`'(?:[^'\\\n]+|\\[^]?)*'?`,
].join('|');
const COMMENT_PATTERN = String.raw`#[^\n]*`;
const NUMBER_PATTERN = String.raw`0[xXoObB]\w+|(?:\d[\d_]*\.?[\d_]*|\.\d+)(?:[eE][+-]?\d+)?`;
const NAME_PATTERN = String.raw`[A-Za-z_]\w*`;
const TOKEN_PATTERN = `(${COMMENT_PATTERN})|([rRbBfFuU]{0,2}(?:${STRING_PATTERN}))|(${NUMBER_PATTERN})|${NAME_PATTERN}`;

function getTokenKind(match: RegExpExecArray): TokenKind {
  if (match[1]) return 'comment';
  if (match[2]) return 'string';
  if (match[3]) return 'number';
  if (KEYWORDS.has(match[0])) return 'keyword';
  return match.input[match.index + match[0].length] === '(' ? 'function' : 'plain';
}

/**
 * Splits any text into tokens for syntax coloring. The tokens' texts join to exactly `code`,
 * and a token can span several lines.
 */
export function tokenizePython(code: string): Token[] {
  const pattern = new RegExp(TOKEN_PATTERN, 'g');
  const tokens: Token[] = [];
  let plainStart = 0;

  for (let match = pattern.exec(code); match; match = pattern.exec(code)) {
    const kind = getTokenKind(match);
    if (kind === 'plain') continue;
    if (match.index > plainStart) {
      tokens.push({ kind: 'plain', text: code.slice(plainStart, match.index) });
    }
    tokens.push({ kind, text: match[0] });
    plainStart = pattern.lastIndex;
  }

  if (plainStart < code.length) tokens.push({ kind: 'plain', text: code.slice(plainStart) });
  return tokens;
}
