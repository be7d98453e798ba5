import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClassNames } from './merge-class-names';
import { MAX_COMPACT_FONT_SCALE, Text } from './text';

interface SegmentedControlProps<Value extends string | number> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` for options that switch the content below, `radio` for a setting. */
  optionRole?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  optionRole = 'tab',
}: SegmentedControlProps<Value>): ReactElement {
  const isTabList = optionRole === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={accessibilityLabel}
      className="flex-row rounded-[20px] bg-muted p-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={optionRole}
            aria-label={[option.label, option.detail].filter(Boolean).join(' ')}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              'min-h-12 min-w-12 shrink grow items-center justify-center rounded-2xl border-2 px-1 py-0.5 active:opacity-60',
              isSelected ? 'border-primary bg-card' : 'border-transparent',
            )}
          >
            <Text
              numberOfLines={option.label.includes(' ') ? 2 : 1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="text-center font-extrabold text-[15px]"
            >
              {option.label}
            </Text>
            {option.detail !== undefined && (
              <Text
                variant="caption"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                className="text-center"
              >
                {option.detail}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
