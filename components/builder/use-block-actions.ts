import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStores } from '@/lib/app-context';
import { getCard } from '@/lib/cards/deck';
import type { ParamValue } from '@/lib/cards/params';
import { useFeedback } from '@/lib/feedback/use-feedback';
import { duplicateGroup, moveGroup, removeBlock, setBlockParam } from '@/lib/program/block-edits';
import type { BlockDraft } from '@/lib/program/create-block';
import type { Block, Program } from '@/lib/program/program';
import { getOpenedProgram, type EditResult } from '@/lib/program/program-state';

export type BlockEdit = (blocks: readonly Block[]) => readonly BlockDraft[];

/** The Builder's edits, with their feedback. The object is stable, so memoized rows can take it. */
export interface BlockActions {
  /** Returns whether the edit was applied; a refusal is explained in a toast. */
  applyEdit: (edit: BlockEdit) => boolean;
  appendCard: (cardId: string) => void;
  moveBlock: (fromIndex: number, toIndex: number) => void;
  /** Moves a block by one row and keeps it in view. */
  shiftBlock: (index: number, offset: -1 | 1) => void;
  duplicateBlock: (index: number) => void;
  removeBlock: (blockId: string) => void;
  /** Changes with the same `mergeKey` are one Undo step. */
  setParam: (index: number, key: string, value: ParamValue, mergeKey: string) => void;
  undoEdit: () => void;
  redoEdit: () => void;
  explainRefusal: (result: Exclude<EditResult, 'applied'>) => void;
}

interface Removal {
  label: string;
  remainingBlocks: readonly Block[];
}

/** `showBlock` scrolls to a row, and must be stable. */
export function useBlockActions(
  { id: programId, blocks }: Program,
  showBlock: (index: number) => void,
): BlockActions {
  const { t } = useTranslation();
  const { programs, toasts } = useStores();
  const playFeedback = useFeedback();
  const [removal, setRemoval] = useState<Removal | null>(null);

  const actions = useMemo<BlockActions>(() => {
    const { editBlocks, appendCards, undoEdit, redoEdit } = programs.getState();
    const getBlocks = (): readonly Block[] =>
      getOpenedProgram(programs.getState(), programId).blocks;
    const getLabel = (index: number): string => getCard(getBlocks()[index]!.cardId).label;

    const explainRefusal: BlockActions['explainRefusal'] = (result) => {
      playFeedback({ haptic: 'error' });
      toasts.getState().showToast({ message: t(`common.editRefused.${result}`) });
    };

    function reportResult(result: EditResult, sound: 'snap' | 'remove' = 'snap'): boolean {
      if (result === 'applied') playFeedback({ sound, haptic: 'selection' });
      else explainRefusal(result);
      return result === 'applied';
    }

    const applyEdit = (edit: BlockEdit): boolean => reportResult(editBlocks(programId, edit));

    function moveBlock(fromIndex: number, toIndex: number): void {
      if (!applyEdit((current) => moveGroup(current, fromIndex, toIndex))) return;
      AccessibilityInfo.announceForAccessibility(
        t('builder.moved', { label: getLabel(toIndex), position: toIndex + 1 }),
      );
    }

    return {
      applyEdit,
      explainRefusal,
      appendCard: (cardId) => reportResult(appendCards(programId, [cardId])),
      undoEdit: () => reportResult(undoEdit(programId)),
      redoEdit: () => reportResult(redoEdit(programId)),
      moveBlock,
      shiftBlock: (index, offset) => {
        moveBlock(index, index + offset);
        showBlock(index + offset);
      },
      duplicateBlock: (index) => {
        if (!applyEdit((current) => duplicateGroup(current, index))) return;
        AccessibilityInfo.announceForAccessibility(
          t('builder.duplicated', { label: getLabel(index) }),
        );
      },
      removeBlock: (blockId) => {
        const index = getBlocks().findIndex((block) => block.id === blockId);
        if (index === -1) return;
        const label = getLabel(index);
        const result = editBlocks(programId, (current) => removeBlock(current, index));
        if (reportResult(result, 'remove')) setRemoval({ label, remainingBlocks: getBlocks() });
      },
      setParam: (index, key, value, mergeKey) => {
        editBlocks(programId, (current) => setBlockParam(current, index, key, value), { mergeKey });
      },
    };
  }, [programs, toasts, programId, playFeedback, showBlock, t]);

  // The toast ends with the next edit, after which its Undo would reverse something else.
  useEffect(() => {
    if (removal?.remainingBlocks !== blocks) return;
    const toast = {
      message: t('builder.removed', { label: removal.label }),
      action: { label: t('common.undo'), onPress: actions.undoEdit },
    };
    toasts.getState().showToast(toast);
    return () => {
      toasts.getState().hideToast(toast);
      setRemoval((current) => (current === removal ? null : current));
    };
  }, [removal, blocks, actions, toasts, t]);

  return actions;
}
