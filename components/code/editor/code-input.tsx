import { useCallback, useMemo, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View, type TextInputProps } from 'react-native';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { countColumns } from '@/lib/python/count-columns';
import { getCaretLocation } from '@/lib/python/text-edits';
import { useCodeMetrics } from '../use-code-metrics';
import { useScrollIntoView } from '../use-scroll-into-view';
import { LineNumberGutter } from './line-number-gutter';
import type { CodeDraft } from './use-code-draft';

const VERTICAL_PADDING = 16;
/** Spare width after the longest line, so that typing never wraps it before the input grows. */
const SPARE_COLUMN_COUNT = 8;
const CARET_MARGIN_COLUMN_COUNT = 4;

// Keeps the keyboard from rewriting code. On iOS only `ascii-capable` gives straight quotes.
const CODE_KEYBOARD_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  disableFullscreenUI: true,
  importantForAutofill: 'no',
  keyboardType: 'ascii-capable',
  smartInsertDelete: false,
  spellCheck: false,
};

interface CodeInputProps {
  draft: CodeDraft;
  inputRef: Ref<TextInput>;
}

/**
 * `TextInput` cannot turn wrapping off, and a wrapped line would misalign the gutter. So the input
 * is larger than its text, and two scroll views move it and follow its caret.
 */
export function CodeInput({ draft, inputRef }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { textStyle, characterWidth } = useCodeMetrics();
  const lines = useMemo(() => draft.text.split('\n'), [draft.text]);
  const columnCount = useMemo(
    () => lines.reduce((count, line) => Math.max(count, countColumns(line)), 0),
    [lines],
  );

  // Android rounds each line up to whole pixels, so the real line height has to be measured.
  const [lineHeight, setLineHeight] = useState(textStyle.lineHeight);
  const { lineIndex, columnIndex } = getCaretLocation(draft.text, draft.selection.end);
  const caretTop = VERTICAL_PADDING + lineIndex * lineHeight;

  const verticalRef = useRef<ScrollView>(null);
  const verticalHandlers = useScrollIntoView(
    'y',
    { start: caretTop - VERTICAL_PADDING, end: caretTop + lineHeight + VERTICAL_PADDING },
    useCallback((y) => verticalRef.current?.scrollTo({ y, animated: false }), []),
  );
  const horizontalRef = useRef<ScrollView>(null);
  const horizontalHandlers = useScrollIntoView(
    'x',
    {
      start: (columnIndex - CARET_MARGIN_COLUMN_COUNT) * characterWidth,
      end: (columnIndex + CARET_MARGIN_COLUMN_COUNT) * characterWidth,
    },
    useCallback((x) => horizontalRef.current?.scrollTo({ x, animated: false }), []),
  );

  return (
    <View className="flex-1 overflow-hidden rounded-3xl border-2 border-border bg-code">
      <ScrollView
        {...verticalHandlers}
        ref={verticalRef}
        testID="code-input"
        indicatorStyle="white"
        keyboardShouldPersistTaps="always"
        contentContainerStyle={{
          flexGrow: 1,
          flexDirection: 'row',
          paddingVertical: VERTICAL_PADDING,
        }}
      >
        <View
          className="absolute inset-x-0 bg-code-highlight"
          style={{ top: caretTop, height: lineHeight }}
        />
        <LineNumberGutter
          lineCount={lines.length}
          textStyle={textStyle}
          onLineHeightChange={setLineHeight}
        />
        <ScrollView
          {...horizontalHandlers}
          ref={horizontalRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          className="flex-1"
          contentContainerStyle={{
            flexGrow: 1,
            width: (columnCount + SPARE_COLUMN_COUNT) * characterWidth,
          }}
        >
          <TextInput
            {...CODE_KEYBOARD_PROPS}
            ref={inputRef}
            aria-label={t('code.editor.inputLabel')}
            multiline
            scrollEnabled={false}
            allowFontScaling={false}
            textAlignVertical="top"
            selectionColor={colors['primary-edge']}
            cursorColor={colors.primary}
            value={draft.text}
            selection={draft.isSelectionControlled ? draft.selection : undefined}
            onChangeText={draft.setText}
            onSelectionChange={({ nativeEvent }) => draft.setSelection(nativeEvent.selection)}
            className="flex-1 py-0 pl-1 pr-0 font-mono text-code-plain"
            style={textStyle}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}
