import { clsx } from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SheetTextInput } from '@/components/ui/sheet-text-input';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { NumberParamDef } from '@/lib/cards/card-def';
import { formatParam } from '@/lib/cards/format-param';
import { clampNumber, parseDecimal } from '@/lib/cards/params';
import { AngleDial } from './angle-dial';
import { Slider } from './slider';
import { StepButton } from './step-button';

const PRESETS_BY_UNIT: Record<NumberParamDef['unit'], number[]> = {
  cm: [10, 20, 50, 100],
  '°': [45, 90, 180, 360],
  s: [0.5, 1, 2, 5],
  times: [2, 3, 4, 10],
  '%': [25, 50, 75, 100],
};

interface NumberEditorProps {
  param: NumberParamDef;
  value: number;
  /** Mirrors the dial of an angle. */
  turnsLeft: boolean;
  onChange: (value: number) => void;
}

export function NumberEditor({
  param,
  value,
  turnsLeft,
  onChange,
}: NumberEditorProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string | null>(null);
  const name = t(`common.param.${param.key}`);
  const step = param.type === 'float' ? 0.1 : 1;
  const typedNumber = typedText === null ? value : parseDecimal(typedText);
  const isTypedTextValid =
    typedNumber !== null && typedNumber >= param.min && typedNumber <= param.max;
  const rangeMessage = isTypedTextValid
    ? null
    : t('builder.param.range', { min: param.min, max: param.max });
  useAnnouncement(rangeMessage);

  function pickNumber(number: number): void {
    setTypedText(null);
    onChange(clampNumber(param, number));
  }

  function typeText(text: string): void {
    setTypedText(text);
    const number = parseDecimal(text);
    if (number !== null) onChange(clampNumber(param, number));
  }

  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-center gap-4">
        <StepButton
          icon={Minus}
          accessibilityLabel={t('builder.param.decrease')}
          isDisabled={value <= param.min}
          onStep={() => pickNumber(value - step)}
        />
        <View className="justify-center">
          <SheetTextInput
            accessibilityLabel={name}
            value={typedText ?? String(value)}
            onChangeText={typeText}
            onBlur={() => setTypedText(null)}
            inputMode={param.type === 'float' ? 'decimal' : 'numeric'}
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={{ width: 136, fontSize: 30, textAlign: 'center' }}
          />
          {param.unit !== 'times' && (
            <Text
              aria-hidden
              pointerEvents="none"
              maxFontSizeMultiplier={1}
              className={clsx(
                'absolute font-extrabold text-muted-foreground',
                param.unit === '°' ? 'right-5 text-3xl' : 'right-3',
              )}
            >
              {param.unit}
            </Text>
          )}
        </View>
        <StepButton
          icon={Plus}
          accessibilityLabel={t('builder.param.increase')}
          isDisabled={value >= param.max}
          onStep={() => pickNumber(value + step)}
        />
      </View>
      {rangeMessage !== null && (
        <Text className="text-center font-bold text-destructive-text">{rangeMessage}</Text>
      )}
      {param.unit === '°' ? (
        <AngleDial angle={value} turnsLeft={turnsLeft} onChange={pickNumber} />
      ) : (
        <Slider min={param.min} max={param.max} value={value} onChange={pickNumber} />
      )}
      <SegmentedControl
        accessibilityLabel={name}
        optionRole="radio"
        options={PRESETS_BY_UNIT[param.unit].map((preset) => ({
          value: preset,
          label: formatParam(param, preset),
        }))}
        value={value}
        onChange={pickNumber}
      />
    </View>
  );
}
