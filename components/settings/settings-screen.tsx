import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { useStores } from '@/lib/app-context';
import { useFeedback } from '@/lib/feedback/use-feedback';
import { DeletionSection } from './deletion-section';
import { RobotSection } from './robot-section';
import { SettingsSection } from './settings-section';

/** Switching either on plays a sample of it. */
function FeedbackSection(): ReactElement {
  const { t } = useTranslation();
  const { soundOn, hapticsOn, updateSettings } = useStore(useStores().settings);
  const playFeedback = useFeedback();

  return (
    <SettingsSection title={t('settings.feedback.title')}>
      <SwitchRow
        icon={Volume2}
        label={t('settings.feedback.sound')}
        isOn={soundOn}
        onChange={(isOn) => {
          updateSettings({ soundOn: isOn });
          playFeedback({ sound: 'snap' });
        }}
      />
      <SwitchRow
        icon={Vibrate}
        label={t('settings.feedback.vibration')}
        isOn={hapticsOn}
        onChange={(isOn) => {
          updateSettings({ hapticsOn: isOn });
          playFeedback({ haptic: 'impact' });
        }}
      />
    </SettingsSection>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ScrollView contentContainerClassName="gap-5 px-4 pb-6 pt-2">
        <RobotSection />
        <FeedbackSection />
        <DeletionSection />
        <SettingsSection>
          <ListRow
            icon={Info}
            label={t('settings.about.title')}
            description={t('settings.about.description')}
            trailing={<Icon icon={ChevronRight} color="muted-foreground" />}
            onPress={() => router.navigate('/about')}
          />
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}
