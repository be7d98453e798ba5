import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GateForm } from '@/components/gate/gate-form';
import { useGate } from '@/components/gate/use-gate';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { navigateHome } from '@/components/ui/navigation';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useStores } from '@/lib/app-context';
import { getProgramIds } from '@/lib/program/program-state';

export type DeletionScope = 'programs' | 'everything';

interface ConfirmationProps {
  scope: DeletionScope;
  onClose: () => void;
}

function Confirmation({ scope, onClose }: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { programs, robot, toasts, deleteAllData } = useStores();
  const [phase, setPhase] = useState<'idle' | 'deleting' | 'failed'>('idle');
  // Counted once, so that the text does not change to zero while the sheet slides out.
  const [programCount] = useState(() =>
    programs.getState().status === 'ready' ? getProgramIds(programs.getState()).size : null,
  );
  const message =
    programCount === null
      ? t(`settings.deletion.${scope}.messageUncounted`)
      : t(`settings.deletion.${scope}.message`, { count: programCount });
  useAnnouncement(phase === 'failed' ? t('settings.deletion.failed') : message);

  async function deleteData(): Promise<void> {
    if (scope === 'programs') return programs.getState().deleteAllPrograms();
    // Stops a running robot while the link is still up.
    await robot.getState().forgetRobot();
    await deleteAllData();
  }

  function finishDeletion(): void {
    // This also replaces any Undo toast, which could bring a deleted program back.
    toasts.getState().showToast({ message: t(`settings.deletion.${scope}.done`) });
    onClose();
    navigateHome();
  }

  return (
    <>
      <Text className="px-1 text-lg leading-6 text-muted-foreground">{message}</Text>
      {phase === 'failed' && <Banner tone="error" message={t('settings.deletion.failed')} />}
      <View className="gap-3">
        <Button
          variant="destructive"
          label={t(`settings.deletion.${scope}.confirm`)}
          isLoading={phase === 'deleting'}
          onPress={() => {
            setPhase('deleting');
            deleteData().then(finishDeletion, () => setPhase('failed'));
          }}
        />
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      </View>
    </>
  );
}

interface DeletionSheetProps {
  /** Null closes the sheet. */
  scope: DeletionScope | null;
  onClose: () => void;
}

/** The adult gate, then a confirmation that counts the programs. */
export function DeletionSheet({ scope, onClose }: DeletionSheetProps): ReactElement {
  const { t } = useTranslation();
  const gate = useGate();
  const isConfirming = scope !== null && gate.isOpen;

  function closeSheet(): void {
    onClose();
    gate.closeGate();
  }

  return (
    <Sheet
      isOpen={scope !== null}
      onClose={closeSheet}
      title={isConfirming ? t(`settings.deletion.${scope}.title`) : t('gate.title')}
    >
      {isConfirming ? (
        <Confirmation scope={scope} onClose={closeSheet} />
      ) : (
        <GateForm onPass={gate.openGate} />
      )}
    </Sheet>
  );
}
