import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { ParamDef } from '@/lib/cards/card-def';
import { formatParam } from '@/lib/cards/format-param';

/** One parameter: its name, the values that it can take and its default. */
export function ParamSummary({ param }: { param: ParamDef }): ReactElement {
  const { t } = useTranslation();
  const defaultValue = formatParam(param, param.default);
  const range =
    'options' in param
      ? param.options.map((option) => formatParam(param, option)).join(', ')
      : t('library.paramRange', { min: param.min, max: formatParam(param, param.max) });

  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-1.5">
      <View className="flex-1">
        <Text variant="label">{t(`common.param.${param.key}`)}</Text>
        <Text className="text-muted-foreground">{range}</Text>
      </View>
      <View className="items-end">
        <Text variant="caption">{t('library.paramDefault')}</Text>
        <Text variant="label">{defaultValue}</Text>
      </View>
    </View>
  );
}
