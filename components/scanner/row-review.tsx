import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useStores } from '@/lib/app-context';
import { useFeedback } from '@/lib/feedback/use-feedback';
import { i18n } from '@/lib/i18n/i18n';
import { createBlock, numberBlocks } from '@/lib/program/create-block';
import type { Program } from '@/lib/program/program';
import type { EditResult } from '@/lib/program/program-state';
import { mergeRow } from '@/lib/scanning/merge-row';
import {
  findRowProblems,
  getRowCardIds,
  type RowMarker,
  type RowProblem,
} from '@/lib/scanning/read-row';
import { closeScanner } from './close-scanner';
import { RowBlockList } from './row-block-list';

/** The sheet's top gap, handle, title and bottom padding. */
const SHEET_CHROME_HEIGHT = 128;
/** When large text leaves less than this for the blocks, the whole sheet scrolls instead. */
const MIN_LIST_HEIGHT = 120;

function describeProblem({ kind, afterPosition }: RowProblem): string {
  if (afterPosition === 0) return i18n.t(`scanner.review.${kind}.first`);
  return i18n.t(`scanner.review.${kind}.after`, { position: afterPosition });
}

interface RowReviewProps {
  program: Program;
  row: readonly RowMarker[];
  onScanAgain: () => void;
}

export function RowReview({ program, row, onScanAgain }: RowReviewProps): ReactElement {
  const { t } = useTranslation();
  const { programs, toasts } = useStores();
  const playFeedback = useFeedback();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [refusal, setRefusal] = useState<string | null>(null);

  const cardIds = useMemo(() => getRowCardIds(row), [row]);
  const blocks = useMemo(
    () => numberBlocks(program.id, cardIds.map(createBlock)),
    [program.id, cardIds],
  );
  const count = cardIds.length;
  const problemMessages = findRowProblems(row).map(describeProblem);
  useAnnouncement(refusal ?? [t('scanner.review.title', { count }), ...problemMessages].join('. '));

  function finishEdit(result: EditResult, successMessage: string): void {
    if (result === 'applied') {
      playFeedback({ sound: 'snap', haptic: 'impact' });
      toasts.getState().showToast({ message: successMessage });
      closeScanner(program.id);
    } else {
      playFeedback({ sound: 'error', haptic: 'error' });
      setRefusal(
        t(result === 'block-limit' ? 'scanner.review.tooLong' : `common.editRefused.${result}`),
      );
    }
  }

  function addRow(): void {
    const result = programs.getState().appendCards(program.id, cardIds);
    finishEdit(result, t('scanner.review.added', { count }));
  }

  function replaceProgram(): void {
    const result = programs
      .getState()
      .editBlocks(program.id, (oldBlocks) => mergeRow(oldBlocks, cardIds));
    finishEdit(result, t('scanner.review.replaced'));
  }

  // Only the blocks and their problems scroll, so that the buttons stay in view under a long row.
  const contentHeight = window.height - insets.top - insets.bottom - SHEET_CHROME_HEIGHT;

  return (
    <View>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        className="-mx-4 grow-0 border-y-2 border-border bg-card"
        contentContainerClassName="gap-2 py-3"
        style={{ maxHeight: Math.max(MIN_LIST_HEIGHT, contentHeight - footerHeight) }}
      >
        {problemMessages.map((message, index) => (
          <Banner key={index} message={message} className="mx-4" />
        ))}
        <RowBlockList blocks={blocks} />
      </ScrollView>
      <View
        className="gap-3 pt-3"
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {refusal && <Banner tone="error" message={refusal} />}
        <Button isCompact icon={Plus} label={t('scanner.review.add')} onPress={addRow} />
        <View className="flex-row flex-wrap gap-x-3 gap-y-2">
          <Button
            variant="secondary"
            size="regular"
            isCompact
            className="grow"
            label={t('scanner.review.replace')}
            onPress={replaceProgram}
          />
          <Button
            variant="secondary"
            size="regular"
            isCompact
            className="grow"
            label={t('scanner.review.scanAgain')}
            onPress={onScanAgain}
          />
        </View>
        {program.blocks.length > 0 && (
          <Text variant="caption" className="text-center">
            {t('scanner.review.replaceNote')}
          </Text>
        )}
      </View>
    </View>
  );
}
