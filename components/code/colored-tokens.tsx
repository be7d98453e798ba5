import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import type { Token } from '@/lib/python/tokenize-python';

/**
 * Spans for use inside a `Text`, from which they inherit the font and the color of plain tokens.
 * They take `style`, because a class name adds a theme subscription to each of many spans.
 */
export function ColoredTokens({ tokens }: { tokens: readonly Token[] }): ReactNode {
  const colors = useThemeColors();
  return tokens.map(({ kind, text }, index) =>
    kind === 'plain' ? (
      text
    ) : (
      <Text key={index} style={{ color: colors[`code-${kind}`] }}>
        {text}
      </Text>
    ),
  );
}
