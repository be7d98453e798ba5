import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStores } from '@/lib/app-context';
import type { CardDef } from '@/lib/cards/card-def';
import { useFeedback } from '@/lib/feedback/use-feedback';
import { getOpenedProgram, type EditResult } from '@/lib/program/program-state';
import { createDuplicateFilter } from '@/lib/scanning/duplicate-filter';
import { closeScanner } from './close-scanner';

const CONFIRMATION_MS = 1500;
/** Longer than the duplicate window, so that a message stays up while its card is in view. */
const MESSAGE_MS = 3000;
const UNKNOWN_CARD_KEY = 'unknown-card';

export type ScanNotice =
  | { kind: 'added'; card: CardDef; position: number }
  | { kind: 'undone'; card: CardDef }
  | { kind: 'unknown' }
  | { kind: 'refused'; reason: Exclude<EditResult, 'applied'> };

export interface CardScans {
  notice: ScanNotice | null;
  /** The cards added since the scanner opened, oldest first. */
  scannedCards: readonly CardDef[];
  /** Call for every sighting, with undefined for a code that is not in the deck. */
  scanCard: (card: CardDef | undefined) => void;
  undoLastScan: () => void;
  /** Hides the notice, and so keeps the scanner open. */
  clearNotice: () => void;
}

/** Turns sightings of single cards into blocks. The marker and barcode modes share it. */
export function useCardScans(programId: string, isContinuous: boolean): CardScans {
  const { programs } = useStores();
  const playFeedback = useFeedback();
  const [duplicateFilter] = useState(createDuplicateFilter);
  const [notice, setNotice] = useState<ScanNotice | null>(null);
  const [scannedCards, setScannedCards] = useState<readonly CardDef[]>([]);
  // A second sighting can arrive before React has rendered `notice`.
  const isConfirming = useRef(false);

  function showNotice(nextNotice: ScanNotice | null): void {
    isConfirming.current = nextNotice?.kind === 'added';
    setNotice(nextNotice);
  }

  function showProblem(problem: ScanNotice): void {
    playFeedback({ sound: 'error', haptic: 'error' });
    showNotice(problem);
  }

  function scanCard(card: CardDef | undefined): void {
    if (isConfirming.current && !isContinuous) return;
    if (!duplicateFilter.acceptScan(card?.id ?? UNKNOWN_CARD_KEY, performance.now())) return;
    if (!card) return showProblem({ kind: 'unknown' });

    const result = programs.getState().appendCards(programId, [card.id]);
    if (result !== 'applied') return showProblem({ kind: 'refused', reason: result });

    const position = getOpenedProgram(programs.getState(), programId).blocks.length;
    playFeedback({ sound: 'scan', haptic: 'success' });
    setScannedCards((cards) => [...cards, card]);
    showNotice({ kind: 'added', card, position });
  }

  function undoLastScan(): void {
    const card = scannedCards.at(-1);
    if (!card) return;
    programs.getState().undoEdit(programId);
    duplicateFilter.suppressWhileInView(card.id, performance.now());
    playFeedback({ sound: 'remove', haptic: 'impact' });
    setScannedCards((cards) => cards.slice(0, -1));
    showNotice({ kind: 'undone', card });
  }

  const endNotice = useEffectEvent(() => {
    if (isConfirming.current && !isContinuous) closeScanner(programId);
    else showNotice(null);
  });

  useEffect(() => {
    if (!notice) return;
    const isBrief = notice.kind === 'added' || notice.kind === 'undone';
    const timer = setTimeout(() => endNotice(), isBrief ? CONFIRMATION_MS : MESSAGE_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return { notice, scannedCards, scanCard, undoLastScan, clearNotice: () => showNotice(null) };
}
