import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { createSheets } from '@/lib/printing/create-sheets';
import type { PrintOptions } from '@/lib/printing/print-options';

interface PrintOptionsFormProps {
  options: PrintOptions;
  onChange: (options: PrintOptions) => void;
}

export function PrintOptionsForm({ options, onChange }: PrintOptionsFormProps): ReactElement {
  const { t } = useTranslation();
  const sheetCount = createSheets(options.cardSet).length;

  return (
    <View className="gap-3">
      <View className="gap-1.5">
        <SegmentedControl
          optionRole="radio"
          accessibilityLabel={t('printing.cardSet.label')}
          options={(['deck', 'class'] as const).map((value) => ({
            value,
            label: t(`printing.cardSet.${value}`),
            detail: t('printing.cardSet.cardCount', { count: createSheets(value).flat().length }),
          }))}
          value={options.cardSet}
          onChange={(cardSet) => onChange({ ...options, cardSet })}
        />
        <Text className="px-2 text-muted-foreground">
          {t(`printing.cardSet.hint.${options.cardSet}`, { count: sheetCount })}
        </Text>
      </View>
      <SegmentedControl
        optionRole="radio"
        accessibilityLabel={t('printing.paper.label')}
        options={(['a4', 'letter'] as const).map((value) => ({
          value,
          label: t(`printing.paper.${value}`),
        }))}
        value={options.paper}
        onChange={(paper) => onChange({ ...options, paper })}
      />
      <View className="gap-1.5">
        <SegmentedControl
          optionRole="radio"
          accessibilityLabel={t('printing.sides.label')}
          options={(['double', 'single'] as const).map((value) => ({
            value,
            label: t(`printing.sides.${value}`),
          }))}
          value={options.sides}
          onChange={(sides) => onChange({ ...options, sides })}
        />
        <Text className="px-2 text-muted-foreground">
          {t(`printing.sides.hint.${options.sides}`)}
        </Text>
      </View>
    </View>
  );
}
