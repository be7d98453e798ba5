import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { LICENSE_NOTICES, type LicenseNotice } from '@/lib/settings/license-notices';
import { AboutHeader } from './about-header';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };

function LicenseRow({
  notice,
  onPress,
}: {
  notice: LicenseNotice;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${notice.name}, ${notice.license}`}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-2 border-b border-border px-1 py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text className="font-bold">{notice.name}</Text>
        <Text variant="caption">{notice.license}</Text>
      </View>
      <Icon icon={ChevronRight} color="muted-foreground" size={20} />
    </Pressable>
  );
}

function LicenseText({ notice }: { notice: LicenseNotice }): ReactElement {
  const { t } = useTranslation();
  const paragraphs =
    notice.paragraphs.length > 0
      ? notice.paragraphs
      : [notice.license, t('settings.about.noNotice')];
  return (
    <View className="gap-3 px-1">
      {paragraphs.map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
    </View>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const [shownNotice, setShownNotice] = useState<LicenseNotice | null>(null);

  return (
    <Screen title={t('settings.about.title')}>
      <FlashList
        data={LICENSE_NOTICES}
        keyExtractor={({ name }) => name}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={AboutHeader}
        renderItem={({ item }) => <LicenseRow notice={item} onPress={() => setShownNotice(item)} />}
      />
      <Sheet
        isOpen={shownNotice !== null}
        onClose={() => setShownNotice(null)}
        title={shownNotice?.name ?? ''}
      >
        {shownNotice && <LicenseText notice={shownNotice} />}
      </Sheet>
    </Screen>
  );
}
