import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
  canSubmit: boolean;
}

export function Keypad({ onDigit, onDelete, onSubmit, canSubmit }: KeypadProps): ReactElement {
  const { t } = useTranslation();

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Button
        key={digit}
        variant="secondary"
        label={digit}
        onPress={() => onDigit(digit)}
        className="flex-1"
      />
    );
  }

  return (
    <View className="gap-2">
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className="flex-row gap-2">
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row gap-2">
        <IconButton
          variant="ghost"
          icon={Delete}
          accessibilityLabel={t('gate.deleteDigit')}
          onPress={onDelete}
          className="h-auto w-auto flex-1"
        />
        {renderDigitKey('0')}
        <Button
          label={t('gate.submit')}
          onPress={onSubmit}
          isDisabled={!canSubmit}
          isCompact
          className="flex-1"
        />
      </View>
    </View>
  );
}
