import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { tokenizePython } from '@/lib/python/tokenize-python';
import { ColoredTokens } from './colored-tokens';

/** A few lines of colored Python that wrap to the available width. */
export function CodeSnippet({ code }: { code: string }): ReactElement {
  return (
    <View className="rounded-2xl bg-code px-4 py-3">
      <Text className="font-mono text-sm leading-6 text-code-plain">
        <ColoredTokens tokens={tokenizePython(code)} />
      </Text>
    </View>
  );
}
