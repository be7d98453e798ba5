import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useServices } from '@/lib/app-context';
import type { VoiceStatus } from './use-voice-search';

const STATUSES_WITH_HINT = ['denied', 'unsupported', 'no-speech', 'failed'] as const;

/** Says why the microphone is hidden, or why the last recognition gave no text. */
export function VoiceHint({ status }: { status: VoiceStatus }): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useServices();
  const problem = STATUSES_WITH_HINT.find((hintStatus) => hintStatus === status);
  const hint = problem && t(`library.voice.${problem}`);
  useAnnouncement(problem === 'no-speech' || problem === 'failed' ? hint : null);
  if (!hint) return null;

  return (
    <View className="flex-row items-center gap-2 pl-2">
      <Icon icon={MicOff} color="muted-foreground" size={20} />
      <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="flex-1">
        {hint}
      </Text>
      {problem === 'denied' && (
        <Button
          variant="secondary"
          size="regular"
          isCompact
          label={t('common.openSettings')}
          onPress={() => void system.openSettings()}
        />
      )}
    </View>
  );
}
