import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isLoading?: boolean;
}

/** Asks before an action that discards something. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isLoading,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onCancel} title={title}>
      <Text className="px-1 text-lg leading-6 text-muted-foreground">{message}</Text>
      <View className="gap-3">
        <Button
          variant="destructive"
          label={confirmLabel}
          onPress={onConfirm}
          isLoading={isLoading}
        />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      </View>
    </Sheet>
  );
}
