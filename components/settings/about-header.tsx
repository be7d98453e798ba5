import Constants from 'expo-constants';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { StatusMessage } from '@/components/ui/status-message';
import { Text } from '@/components/ui/text';
import { SectionHeading, SettingsSection } from './settings-section';

const PRIVACY_FACTS = [
  { icon: ShieldCheck, key: 'noAccounts' },
  { icon: Smartphone, key: 'onDevice' },
  { icon: EyeOff, key: 'notRecorded' },
  { icon: Trash, key: 'deletable' },
] as const;

/** The part of About above the list of licenses. */
export function AboutHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-5 pb-1 pt-2">
      <StatusMessage title={t('common.appName')} message={t('settings.about.tagline')}>
        <Text className="self-center overflow-hidden rounded-full bg-muted px-4 py-1.5 font-bold">
          {t('settings.about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </StatusMessage>
      <SettingsSection title={t('settings.about.privacy')}>
        {PRIVACY_FACTS.map(({ icon, key }) => (
          <View key={key} className="flex-row items-center gap-3 px-4 py-2.5">
            <View className="h-11 w-11 items-center justify-center rounded-2xl bg-success-soft">
              <Icon icon={icon} size={22} color="success" />
            </View>
            <Text className="flex-1">{t(`settings.about.${key}`)}</Text>
          </View>
        ))}
      </SettingsSection>
      <View className="gap-1">
        <SectionHeading title={t('settings.about.licenses')} />
        <Text className="px-1 text-muted-foreground">
          {t('settings.about.licensesDescription')}
        </Text>
      </View>
    </View>
  );
}
