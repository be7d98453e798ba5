import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  NdefRecord,
  NfcAvailability,
  NfcService,
  NfcSessionOutcome,
  NfcTag,
} from '../../lib/nfc/nfc-service';
import { createFakeTag, createTextRecord, type TagFault } from './fake-tag';

export interface NfcControls {
  availability: NfcAvailability;
  /** Applies to every tag that is tapped. */
  tagFault: TagFault;
  /** Output: whether a session is waiting for a tag. */
  isWaitingForTag: boolean;
  /** Output: the text of the last successful write. */
  writtenText: string | null;
}

export interface FakeNfc extends NfcService {
  controls: StoreApi<NfcControls>;
  /** Taps a tag with one text record, or a blank tag for null. Ignored outside a session. */
  tapTag: (text: string | null) => void;
  tapTagWithRecords: (records: NdefRecord[]) => void;
  /** Ends the waiting session as the system would, for example when the iOS sheet is dismissed. */
  interruptSession: (outcome: 'cancelled' | 'failed') => void;
}

export function createFakeNfc(): FakeNfc {
  const controls = createStore<NfcControls>(() => ({
    availability: 'on',
    tagFault: 'none',
    isWaitingForTag: false,
    writtenText: null,
  }));
  type SessionEvent = NfcTag | Exclude<NfcSessionOutcome, 'completed'>;
  let resolveSessionEvent: ((event: SessionEvent) => void) | null = null;

  function emitSessionEvent(event: SessionEvent): void {
    resolveSessionEvent?.(event);
    resolveSessionEvent = null;
    controls.setState({ isWaitingForTag: false });
  }

  function tapTagWithRecords(records: NdefRecord[]): void {
    const onWrite = (writtenText: string): void => controls.setState({ writtenText });
    emitSessionEvent(createFakeTag(records, controls.getState().tagFault, onWrite));
  }

  return {
    controls,
    tapTag: (text) => tapTagWithRecords(text === null ? [] : [createTextRecord(text)]),
    tapTagWithRecords,
    interruptSession: emitSessionEvent,

    getAvailability: () => Promise.resolve(controls.getState().availability),
    subscribeToAvailability: (listener) =>
      controls.subscribe(({ availability }, previous) => {
        if (availability !== previous.availability) listener(availability);
      }),
    openNfcSettings: () => Promise.resolve(controls.setState({ availability: 'on' })),
    runSession: async ({ signal, onTag }) => {
      if (signal.aborted) return 'cancelled';
      const cancelSession = (): void => emitSessionEvent('cancelled');
      signal.addEventListener('abort', cancelSession);
      const event = await new Promise<SessionEvent>((resolve) => {
        resolveSessionEvent = resolve;
        controls.setState({ isWaitingForTag: true });
      });
      signal.removeEventListener('abort', cancelSession);
      if (typeof event === 'string') return event;
      await onTag(event);
      return 'completed';
    },
  };
}
