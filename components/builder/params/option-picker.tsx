import { clsx } from 'clsx';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import {
  DIRECTIONS,
  LIGHT_COLORS,
  type OptionParamDef,
  type ParamOption,
} from '@/lib/cards/card-def';

const COLUMN_COUNT = 4;

function OptionPicture({ option }: { option: ParamOption }): ReactElement {
  const colors = useThemeColors();
  const lightColor = LIGHT_COLORS.find((color) => color === option);
  if (lightColor) {
    return (
      <View
        className="h-11 w-11 rounded-full border-2 border-ink"
        style={{ backgroundColor: colors[`light-${lightColor}`] }}
      />
    );
  }
  const quarterTurnCount = DIRECTIONS.findIndex((direction) => direction === option);
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-full bg-movement"
      style={{ transform: [{ rotate: `${quarterTurnCount * 90}deg` }] }}
    >
      <Icon icon={ArrowBigUp} color="movement-foreground" size={28} />
    </View>
  );
}

interface OptionPickerProps {
  param: OptionParamDef;
  value: ParamOption;
  onChange: (value: ParamOption) => void;
}

export function OptionPicker({ param, value, onChange }: OptionPickerProps): ReactElement {
  const { t } = useTranslation();
  const width = `${100 / Math.min(param.options.length, COLUMN_COUNT)}%` as const;

  return (
    <View
      role="radiogroup"
      aria-label={t(`common.param.${param.key}`)}
      className="-m-1 flex-row flex-wrap"
    >
      {param.options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className="p-1 active:opacity-60"
          style={{ width }}
        >
          <View
            className={clsx(
              'grow items-center gap-1 rounded-[20px] border-2 py-2.5',
              option === value ? 'border-primary bg-primary-soft' : 'border-border bg-card',
            )}
          >
            <OptionPicture option={option} />
            <Text
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="font-extrabold text-[13px]"
            >
              {t(`common.option.${option}`)}
            </Text>
          </View>
          {option === value && (
            <View className="absolute right-0 top-0 h-6 w-6 items-center justify-center rounded-full bg-primary">
              <Icon icon={Check} color="primary-foreground" size={16} />
            </View>
          )}
        </Pressable>
      ))}
    </View>
  );
}
