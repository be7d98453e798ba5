import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { CodeMetrics } from '../use-code-metrics';

/** iOS draws nothing for a text view that is taller than the GPU's largest texture. */
const LINES_PER_CHUNK = 50;

interface LineNumberGutterProps {
  lineCount: number;
  textStyle: CodeMetrics['textStyle'];
  onLineHeightChange: (lineHeight: number) => void;
}

/** Multi-line text in the input's own style, so that the platform rounds both alike. */
export const LineNumberGutter = memo(function LineNumberGutter({
  lineCount,
  textStyle,
  onLineHeightChange,
}: LineNumberGutterProps): ReactElement {
  const lineNumbers = Array.from({ length: lineCount }, (_, index) => index + 1);
  const chunks = Array.from({ length: Math.ceil(lineCount / LINES_PER_CHUNK) }, (_, index) =>
    lineNumbers.slice(index * LINES_PER_CHUNK, (index + 1) * LINES_PER_CHUNK).join('\n'),
  );

  return (
    <View
      aria-hidden
      testID="line-number-gutter"
      className="self-start pl-3 pr-2"
      onLayout={({ nativeEvent }) => onLineHeightChange(nativeEvent.layout.height / lineCount)}
    >
      {chunks.map((chunk, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          className="text-right font-mono text-code-comment"
          style={textStyle}
        >
          {chunk}
        </Text>
      ))}
    </View>
  );
});
