import { router } from 'expo-router';
import Nfc from 'lucide-react-native/icons/nfc';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardChip } from '@/components/blocks/card-chip';
import { Button } from '@/components/ui/button';
import { useStores } from '@/lib/app-context';
import { getCard } from '@/lib/cards/deck';
import { useFeedback } from '@/lib/feedback/use-feedback';
import { describeScanResult, type ScanResult } from '@/lib/nfc/describe-results';
import type { NfcClosingMessage, NfcTag } from '@/lib/nfc/nfc-service';
import { readCardTag } from '@/lib/nfc/read-card-tag';
import { NfcMessage } from './nfc-message';
import { TagSession } from './tag-session';

export const CONFIRMATION_DURATION_MS = 900;

interface NfcScannerProps {
  programId: string;
  onClose: () => void;
}

/** Reads one card, appends it to the program, confirms it briefly and calls `onClose`. */
export function NfcScanner({ programId, onClose }: NfcScannerProps): ReactElement {
  const { t } = useTranslation();
  const { programs } = useStores();
  const playFeedback = useFeedback();
  const [result, setResult] = useState<ScanResult | null>(null);

  const closeScanner = useEffectEvent(onClose);
  useEffect(() => {
    if (result?.status !== 'applied') return;
    const timer = setTimeout(() => closeScanner(), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [result]);

  async function scanTag(tag: NfcTag): Promise<NfcClosingMessage> {
    const reading = await readCardTag(tag);
    const scanResult: ScanResult =
      reading.status === 'recognized'
        ? { ...reading, status: programs.getState().appendCards(programId, [reading.card.id]) }
        : reading;
    const isError = scanResult.status !== 'applied';
    playFeedback(
      isError ? { sound: 'error', haptic: 'error' } : { sound: 'scan', haptic: 'success' },
    );
    setResult(scanResult);
    return { text: describeScanResult(scanResult).title, isError };
  }

  function openCamera(): void {
    onClose();
    router.navigate(`/program/${programId}/scan`);
  }
  const cameraButton = (
    <Button variant="secondary" icon={ScanLine} label={t('nfc.useCamera')} onPress={openCamera} />
  );

  switch (result?.status) {
    case undefined:
      return (
        <TagSession
          purpose="scan"
          prompt={t('nfc.scanPrompt')}
          hint={t('nfc.scanHint')}
          illustratedCard={getCard('forward')}
          onTag={scanTag}
          onCancel={onClose}
          onFailure={() => setResult({ status: 'failed' })}
          alternative={cameraButton}
        />
      );
    case 'applied':
      return (
        <NfcMessage {...describeScanResult(result)} expression="cheering">
          <View className="items-center pb-4">
            <CardChip card={result.card} />
          </View>
        </NfcMessage>
      );
    case 'block-limit':
    case 'code-locked':
      return (
        <NfcMessage {...describeScanResult(result)}>
          <Button label={t('nfc.acknowledge')} onPress={onClose} />
        </NfcMessage>
      );
    case 'unknown-card':
    case 'unreadable':
    case 'failed':
      return (
        <NfcMessage {...describeScanResult(result)} icon={Nfc}>
          <Button label={t('common.tryAgain')} onPress={() => setResult(null)} />
          {cameraButton}
        </NfcMessage>
      );
  }
}
