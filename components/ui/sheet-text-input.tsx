import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from './text';
import { useThemeColors } from './use-theme-colors';

interface SheetTextInputProps extends TextInputProps {
  accessibilityLabel: string;
}

/** A text input that lifts its sheet above the keyboard. Keep its text in state inside the sheet. */
export function SheetTextInput({ style, ...props }: SheetTextInputProps): ReactElement {
  const colors = useThemeColors();
  return (
    <BottomSheetTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors['muted-foreground']}
      selectionColor={colors.primary}
      style={[
        {
          minHeight: 60,
          paddingHorizontal: 16,
          borderRadius: 20,
          borderWidth: 2,
          borderColor: colors.border,
          backgroundColor: colors.card,
          color: colors.foreground,
          fontFamily: 'Nunito_800ExtraBold',
          fontSize: 20,
        },
        style,
      ]}
      {...props}
    />
  );
}
