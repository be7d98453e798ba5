import Nfc from 'lucide-react-native/icons/nfc';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import type { CardDef } from '@/lib/cards/card-def';
import { useFeedback } from '@/lib/feedback/use-feedback';
import { describeWriteResult, type WriteResult } from '@/lib/nfc/describe-results';
import type { NdefRecord, NfcClosingMessage, NfcTag } from '@/lib/nfc/nfc-service';
import { writeCardTag } from '@/lib/nfc/write-card-tag';
import { NfcMessage } from './nfc-message';
import { TagSession } from './tag-session';

interface StickerWriterProps {
  card: CardDef;
  onExit: () => void;
}

export function StickerWriter({ card, onExit }: StickerWriterProps): ReactElement {
  const { t } = useTranslation();
  const playFeedback = useFeedback();
  const [result, setResult] = useState<WriteResult | null>(null);
  const [replaceableRecords, setReplaceableRecords] = useState<NdefRecord[]>([]);

  function startWriting(recordsToReplace: NdefRecord[] = []): void {
    setReplaceableRecords(recordsToReplace);
    setResult(null);
  }

  async function writeTag(tag: NfcTag): Promise<NfcClosingMessage> {
    const writeResult = await writeCardTag(tag, card, replaceableRecords);
    const isError = writeResult.status !== 'written';
    playFeedback(
      isError ? { sound: 'error', haptic: 'error' } : { sound: 'scan', haptic: 'success' },
    );
    setResult(writeResult);
    return { text: describeWriteResult(writeResult, card).title, isError };
  }

  const exitButton = (
    <Button variant="secondary" label={t('nfc.write.backToCard')} onPress={onExit} />
  );

  if (!result) {
    return (
      <TagSession
        purpose="write"
        prompt={t(replaceableRecords.length > 0 ? 'nfc.write.replacePrompt' : 'nfc.write.prompt')}
        hint={t('nfc.write.hint', { label: card.label })}
        illustratedCard={card}
        onTag={writeTag}
        onCancel={onExit}
        onFailure={() => setResult({ status: 'failed' })}
        alternative={exitButton}
      />
    );
  }

  const text = describeWriteResult(result, card);
  if (result.status === 'written') {
    return (
      <NfcMessage {...text} expression="cheering">
        <Button label={t('nfc.write.writeAnother')} onPress={() => startWriting()} />
        {exitButton}
      </NfcMessage>
    );
  }
  if (result.status === 'occupied') {
    return (
      <NfcMessage {...text} expression="curious" icon={Nfc}>
        <Button
          variant="destructive"
          label={t('nfc.write.occupied.replace')}
          onPress={() => startWriting(result.records)}
        />
        <Button
          variant="secondary"
          label={t('nfc.write.occupied.keep')}
          onPress={() => startWriting()}
        />
      </NfcMessage>
    );
  }
  return (
    <NfcMessage {...text} icon={Nfc}>
      <Button label={t('common.tryAgain')} onPress={() => startWriting(replaceableRecords)} />
      {exitButton}
    </NfcMessage>
  );
}
