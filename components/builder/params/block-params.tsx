import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import type { CardDef } from '@/lib/cards/card-def';
import { formatParam } from '@/lib/cards/format-param';
import { clampNumber, clampOption, type ParamValue, type ParamValues } from '@/lib/cards/params';
import { useFeedback } from '@/lib/feedback/use-feedback';
import { NumberEditor } from './number-editor';
import { OptionPicker } from './option-picker';

interface BlockParamsProps {
  /** Must have at least one parameter. */
  card: CardDef;
  values: ParamValues;
  onChange: (key: string, value: ParamValue) => void;
}

/** Edits one parameter at a time; a card with several gets a tab for each. */
export function BlockParams({ card, values, onChange }: BlockParamsProps): ReactElement {
  const { t } = useTranslation();
  const playFeedback = useFeedback();
  const [paramIndex, setParamIndex] = useState(0);
  const param = card.params[paramIndex]!;

  function changeValue(value: ParamValue): void {
    if (value === values[param.key]) return;
    playFeedback({ haptic: 'selection' });
    onChange(param.key, value);
  }

  return (
    <View className="gap-3">
      {card.params.length > 1 ? (
        <SegmentedControl
          accessibilityLabel={t('builder.param.choose')}
          options={card.params.map((tabParam, index) => ({
            value: index,
            label: t(`common.param.${tabParam.key}`),
            detail: formatParam(tabParam, values[tabParam.key]),
          }))}
          value={paramIndex}
          onChange={setParamIndex}
        />
      ) : (
        <Text variant="label" className="px-1 text-muted-foreground">
          {t(`common.param.${param.key}`)}
        </Text>
      )}
      {'options' in param ? (
        <OptionPicker
          param={param}
          value={clampOption(param, values[param.key])}
          onChange={changeValue}
        />
      ) : (
        <NumberEditor
          key={param.key}
          param={param}
          value={clampNumber(param, values[param.key])}
          turnsLeft={card.id === 'turn_left' || values.direction === 'left'}
          onChange={changeValue}
        />
      )}
    </View>
  );
}
