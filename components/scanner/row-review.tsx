import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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

/** The sheet's title, buttons and insets, and each banner, at the default text size. */
const SHEET_CHROME_HEIGHT = 340;
const BANNER_HEIGHT = 76;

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

  const bannerCount = problemMessages.length + (refusal ? 1 : 0);

  return (
    <View className="gap-3">
      {problemMessages.map((message, index) => (
        <Banner key={index} message={message} />
      ))}
      <RowBlockList
        blocks={blocks}
        reservedHeight={SHEET_CHROME_HEIGHT + bannerCount * BANNER_HEIGHT}
      />
      {refusal && <Banner tone="error" message={refusal} />}
      <Button icon={Plus} label={t('scanner.review.add')} onPress={addRow} />
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          size="regular"
          isCompact
          className="shrink grow"
          label={t('scanner.review.replace')}
          onPress={replaceProgram}
        />
        <Button
          variant="secondary"
          size="regular"
          isCompact
          className="shrink grow"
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
  );
}
