import { useState } from 'react';
import type { EditorText, TextSelection } from '@/lib/python/text-edits';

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

/** The editor's unsaved text and its selection. */
export function useCodeDraft(initialText: string): CodeDraft {
  const [state, setState] = useState<DraftState>({
    text: initialText,
    selection: { start: 0, end: 0 },
    isSelectionControlled: false,
  });

  return {
    ...state,
    setText: (text) => setState((draft) => ({ ...draft, text, isSelectionControlled: false })),
    setSelection: (selection) =>
      setState((draft) => ({ ...draft, selection, isSelectionControlled: false })),
    applyEdit: (edit) => setState((draft) => ({ ...edit(draft), isSelectionControlled: true })),
  };
}
