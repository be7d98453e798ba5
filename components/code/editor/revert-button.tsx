import Blocks from 'lucide-react-native/icons/blocks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

interface RevertButtonProps {
  isDisabled: boolean;
  /** Called after the user has confirmed. */
  onRevert: () => void;
}

export function RevertButton({ isDisabled, onRevert }: RevertButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        size="regular"
        icon={Blocks}
        label={t('code.revert.action')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('code.revert.title')}
        message={t('code.revert.message')}
        confirmLabel={t('code.revert.confirm')}
        cancelLabel={t('code.revert.cancel')}
        onConfirm={() => {
          setIsConfirming(false);
          onRevert();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
