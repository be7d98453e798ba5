import { router } from 'expo-router';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StatusView } from '@/components/ui/status-view';
import { closeScanner } from './close-scanner';

/** Replaces the scanner while edited code, and not the blocks, controls the program. */
export function CodeLockedScreen({ programId }: { programId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('scanner.title.card')} onBack={() => closeScanner(programId)}>
      <StatusView
        title={t('scanner.codeLocked')}
        message={t('common.editRefused.code-locked')}
        expression="curious"
        icon={Lock}
      >
        <Button
          icon={CodeXml}
          label={t('scanner.openCode')}
          onPress={() => router.replace(`/program/${programId}/code`)}
        />
      </StatusView>
    </Screen>
  );
}
