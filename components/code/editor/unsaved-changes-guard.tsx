import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

/** Asks before the screen is left by any route: the header, Android's back or iOS's swipe. */
export function UnsavedChangesGuard({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('code.leave.title')}
      message={t('code.leave.message')}
      confirmLabel={t('code.leave.confirm')}
      cancelLabel={t('code.leave.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
