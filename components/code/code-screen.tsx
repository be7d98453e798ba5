import { router } from 'expo-router';
import CodeXml from 'lucide-react-native/icons/code-xml';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import type { Program } from '@/lib/program/program';
import { getProgramCode } from '@/lib/python/get-program-code';
import { CodeListing } from './code-listing';

export function CodeScreen({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('code.title')}
      footer={
        <Button
          variant="secondary"
          icon={CodeXml}
          label={t('code.editCode')}
          onPress={() => router.navigate(`/program/${program.id}/edit-code`)}
        />
      }
    >
      <View className="flex-1 gap-3 px-4 pt-1">
        {program.source === 'code' && <Banner message={t('code.editedBanner')} />}
        <CodeListing code={getProgramCode(program)} />
      </View>
    </Screen>
  );
}
