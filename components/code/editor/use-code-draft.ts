import { useCallback, useState } from 'react';
import { MAX_CODE_BYTES } from '@/lib/program/program';
import type { EditorText, TextSelection } from '@/lib/python/text-edits';

/** Text above the save limit is kept for shortening, up to a length that stays responsive. */
const MAX_DRAFT_LENGTH = 5 * MAX_CODE_BYTES;

interface DraftState extends EditorText {
  /**
   * True from `applyEdit` until the input reports its next change. The input owns its caret at
   * other times, because a controlled selection lags behind fast typing.
   */
  isSelectionControlled: boolean;
}

export interface CodeDraft extends DraftState {
  setText: (text: string) => void;
  setSelection: (selection: TextSelection) => void;
  applyEdit: (edit: (editorText: EditorText) => EditorText) => void;
}

/** The editor's unsaved text and its selection. `onOverflow` reports a refused `setText`. */
export function useCodeDraft(initialText: string, onOverflow: () => void): CodeDraft {
  const [state, setState] = useState<DraftState>({
    text: initialText,
    selection: { start: 0, end: 0 },
    isSelectionControlled: false,
  });

  function setText(text: string): void {
    if (text.length > MAX_DRAFT_LENGTH) onOverflow();
    else setState((draft) => ({ ...draft, text, isSelectionControlled: false }));
  }

  const applyEdit = useCallback<CodeDraft['applyEdit']>(
    (edit) => setState((draft) => ({ ...edit(draft), isSelectionControlled: true })),
    [],
  );

  return {
    ...state,
    setText,
    setSelection: (selection) =>
      setState((draft) => ({ ...draft, selection, isSelectionControlled: false })),
    applyEdit,
  };
}
