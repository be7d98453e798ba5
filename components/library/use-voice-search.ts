import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '@/lib/app-context';
import { CARDS } from '@/lib/cards/deck';
import type { SpeechAvailability, SpeechOutcome } from '@/lib/speech/speech-service';

const CARD_LABELS = CARDS.map((card) => card.label);

export type VoiceStatus = 'checking' | 'listening' | SpeechAvailability | SpeechOutcome;

export interface VoiceSearch {
  status: VoiceStatus;
  startListening: () => void;
  stopListening: () => void;
}

export function useVoiceSearch(onTranscript: (transcript: string) => void): VoiceSearch {
  const { speech, system } = useServices();
  const [status, setStatus] = useState<VoiceStatus>('checking');
  const controllerRef = useRef<AbortController>(null);

  useFocusEffect(
    useCallback(() => {
      async function checkAvailability(): Promise<void> {
        const availability = await speech.getAvailability();
        // The permission prompt also changes the app's activity, in the middle of a recognition.
        setStatus((currentStatus) => (currentStatus === 'listening' ? 'listening' : availability));
      }
      void checkAvailability();
      const unsubscribe = system.subscribeToAppActivity((activity) => {
        if (activity === 'active') void checkAvailability();
      });
      return () => {
        unsubscribe();
        controllerRef.current?.abort();
      };
    }, [speech, system]),
  );

  function startListening(): void {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus('listening');
    void speech
      .recognizePhrase({ expectedPhrases: CARD_LABELS, signal, onTranscript })
      .then(setStatus);
  }

  return { status, startListening, stopListening: () => controllerRef.current?.abort() };
}
