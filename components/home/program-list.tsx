import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Text } from '@/components/ui/text';
import { useStores } from '@/lib/app-context';
import type { ProgramListItem } from '@/lib/program/program-list';
import { ProgramOptionsSheet } from './program-options-sheet';
import { ProgramRow } from './program-row';
import { useCurrentTime } from './use-current-time';

// Both widths are at font scale 1, and grow with it.
/** Includes a small tablet in portrait. */
const TWO_COLUMN_MIN_WIDTH = 700;
/** In a narrower row, the thumbnail would leave too little space for a long word. */
const THUMBNAIL_MIN_ROW_WIDTH = 270;
const CONTENT_STYLE = { paddingHorizontal: 10, paddingBottom: 8 };
// FlashList would otherwise keep the rows still and add a new program above the visible area.
const VISIBLE_CONTENT_POSITION = { disabled: true };

export function ProgramList({ items }: { items: readonly ProgramListItem[] }): ReactElement {
  const { t } = useTranslation();
  const { programs } = useStores();
  const now = useCurrentTime();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width >= TWO_COLUMN_MIN_WIDTH * fontScale ? 2 : 1;
  const hasThumbnails = width / columnCount >= THUMBNAIL_MIN_ROW_WIDTH * fontScale;
  const listRef = useRef<FlashListRef<ProgramListItem>>(null);
  const [optionsProgramId, setOptionsProgramId] = useState<string | null>(null);

  // A program that is created, copied, renamed or edited moves to the top.
  const firstProgramId = items[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [firstProgramId]);

  const showOptions = useCallback(
    (programId: string) => {
      void programs
        .getState()
        .loadProgram(programId)
        .then(() => setOptionsProgramId(programId));
    },
    [programs],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <Text variant="heading" className="px-2.5 pb-1 pt-2 text-lg text-muted-foreground">
            {t('home.myPrograms')}
          </Text>
        }
        renderItem={({ item }) => (
          <ProgramRow
            {...item}
            now={now}
            hasThumbnail={hasThumbnails}
            onShowOptions={showOptions}
          />
        )}
      />
      <ProgramOptionsSheet
        item={items.find(({ id }) => id === optionsProgramId)}
        onClose={() => setOptionsProgramId(null)}
      />
    </>
  );
}
