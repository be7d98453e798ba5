import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { Token, TokenKind } from '@/lib/python/tokenize-python';

const CLASS_NAME_BY_KIND: Record<TokenKind, string> = {
  plain: 'text-code-plain',
  keyword: 'text-code-keyword',
  function: 'text-code-function',
  string: 'text-code-string',
  number: 'text-code-number',
  comment: 'text-code-comment',
};

/** Spans for use inside a `Text`, from which they inherit the font. */
export function ColoredTokens({ tokens }: { tokens: readonly Token[] }): ReactElement[] {
  return tokens.map(({ kind, text }, index) => (
    <Text key={index} className={CLASS_NAME_BY_KIND[kind]}>
      {text}
    </Text>
  ));
}
