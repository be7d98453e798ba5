import Nfc from 'lucide-react-native/icons/nfc';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useServices } from '@/lib/app-context';
import type { CardDef } from '@/lib/cards/card-def';
import type { NfcSessionOptions } from '@/lib/nfc/nfc-service';
import { NfcMessage } from './nfc-message';
import { TapIllustration } from './tap-illustration';
import { useNfcAvailability } from './use-nfc-availability';

interface TagSessionProps extends Pick<NfcSessionOptions, 'prompt' | 'onTag'> {
  purpose: 'scan' | 'write';
  hint: string;
  illustratedCard: CardDef;
  /** The user dismissed the iOS system sheet, or it timed out. */
  onCancel: () => void;
  onFailure: () => void;
  /** The button that is offered while NFC is off or absent. */
  alternative: ReactNode;
}

/** Waits for one tag while it is mounted, or explains why the phone cannot. */
export function TagSession({
  purpose,
  prompt,
  hint,
  illustratedCard,
  onTag,
  onCancel,
  onFailure,
  alternative,
}: TagSessionProps): ReactElement {
  const { t } = useTranslation();
  const { nfc } = useServices();
  const availability = useNfcAvailability();
  useAnnouncement(availability === 'on' ? prompt : null);

  const runSession = useEffectEvent(async (signal: AbortSignal) => {
    const outcome = await nfc.runSession({ prompt, signal, onTag });
    if (signal.aborted) return;
    if (outcome === 'cancelled') onCancel();
    if (outcome === 'failed') onFailure();
  });
  useEffect(() => {
    if (availability !== 'on') return;
    const controller = new AbortController();
    void runSession(controller.signal);
    return () => controller.abort();
  }, [availability]);

  if (availability === 'off' || availability === 'unsupported') {
    return (
      <NfcMessage
        title={t(`nfc.${availability}.title`)}
        message={t(`nfc.${availability}.${purpose}`)}
        expression="sleepy"
        icon={Nfc}
      >
        {availability === 'off' && (
          <Button label={t('nfc.openNfcSettings')} onPress={() => void nfc.openNfcSettings()} />
        )}
        {alternative}
      </NfcMessage>
    );
  }
  return (
    <View className="items-center gap-2 pb-4">
      <TapIllustration card={illustratedCard} />
      <Text variant="title" className="text-center">
        {prompt}
      </Text>
      <Text className="text-center text-lg leading-6 text-muted-foreground">{hint}</Text>
    </View>
  );
}
