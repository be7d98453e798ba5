import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { countColumns } from '@/lib/python/count-columns';
import { createListingRows, type ListingRow } from '@/lib/python/create-listing-rows';
import { CodeListingRow, type LineMark } from './code-listing-row';
import { useCodeMetrics } from './use-code-metrics';
import { useScrollIntoView } from './use-scroll-into-view';

const VERTICAL_PADDING = 16;
const GUTTER_PADDING = 20;
const TEXT_PADDING = 16;
/** How many rows stay visible above and below the marked line. */
const CONTEXT_ROW_COUNT = 2;

interface CodeListingProps {
  code: string;
  /** The 1-based line that is running. */
  activeLine?: number | null;
  /** The 1-based line that failed. */
  errorLine?: number | null;
}

/** Read-only, colored Python with line numbers. It fills its parent and scrolls both ways. */
export function CodeListing({ code, activeLine, errorLine }: CodeListingProps): ReactElement {
  const { textStyle, characterWidth } = useCodeMetrics();
  const { lineHeight } = textStyle;
  const rows = useMemo(() => createListingRows(code), [code]);
  const columnCount = useMemo(() => Math.max(...rows.map((row) => countColumns(row.text))), [rows]);
  const gutterWidth = String(rows.at(-1)?.lineNumber).length * characterWidth + GUTTER_PADDING;

  const getRowOffset = (rowIndex: number): number => VERTICAL_PADDING + rowIndex * lineHeight;
  const markedRowIndex = rows.findIndex((row) => row.lineNumber === (errorLine ?? activeLine));
  const markedRange = {
    start: getRowOffset(markedRowIndex - CONTEXT_ROW_COUNT),
    end: getRowOffset(markedRowIndex + 1 + CONTEXT_ROW_COUNT),
  };

  const listRef = useRef<FlatList<ListingRow>>(null);
  const isMotionReduced = useReducedMotion();
  const scrollTo = useCallback(
    (offset: number) => listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced }),
    [isMotionReduced],
  );
  const scrollHandlers = useScrollIntoView('y', markedRowIndex >= 0 ? markedRange : null, scrollTo);

  function getMark({ lineNumber }: ListingRow): LineMark {
    if (lineNumber === errorLine) return 'error';
    return lineNumber === activeLine ? 'active' : 'none';
  }

  return (
    <View
      testID="code-listing"
      className="flex-1 overflow-hidden rounded-3xl border-2 border-border bg-code"
    >
      <ScrollView
        horizontal
        indicatorStyle="white"
        contentContainerStyle={{
          flexGrow: 1,
          width: gutterWidth + columnCount * characterWidth + TEXT_PADDING,
        }}
      >
        <FlatList
          {...scrollHandlers}
          ref={listRef}
          data={rows}
          renderItem={({ item }) => (
            <CodeListingRow
              row={item}
              mark={getMark(item)}
              gutterWidth={gutterWidth}
              textStyle={textStyle}
            />
          )}
          getItemLayout={(_, index) => ({ index, length: lineHeight, offset: getRowOffset(index) })}
          initialNumToRender={40}
          windowSize={3}
          indicatorStyle="white"
          contentContainerStyle={{ paddingVertical: VERTICAL_PADDING }}
        />
      </ScrollView>
    </View>
  );
}
