import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AdultGateSheet } from '@/components/gate/adult-gate-sheet';
import { useGate } from '@/components/gate/use-gate';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { navigateHome } from '@/components/ui/navigation';
import { useStores } from '@/lib/app-context';
import { getProgramIds } from '@/lib/program/program-state';

interface DeletionRowProps {
  /** Selects the texts. */
  scope: 'programs' | 'everything';
  icon: LucideIcon;
  deleteData: () => Promise<void>;
}

/** A row that deletes data after the adult gate and a confirmation that counts the programs. */
export function DeletionRow({ scope, icon, deleteData }: DeletionRowProps): ReactElement {
  const { t } = useTranslation();
  const { programs, toasts } = useStores();
  const gate = useGate();
  const [phase, setPhase] = useState<'idle' | 'asking' | 'deleting'>('idle');
  const programCount = useStore(programs, (state) =>
    state.status === 'ready' ? getProgramIds(state).size : null,
  );

  function closeSheets(): void {
    setPhase('idle');
    gate.closeGate();
  }

  async function confirmDeletion(): Promise<void> {
    const { showToast } = toasts.getState();
    setPhase('deleting');
    try {
      await deleteData();
      // This also replaces any Undo toast, which could bring a deleted program back.
      showToast({ message: t(`settings.deletion.${scope}.done`) });
      navigateHome();
    } catch {
      showToast({ message: t('settings.deletion.failed') });
    }
    closeSheets();
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={t(`settings.deletion.${scope}.label`)}
        description={t(`settings.deletion.${scope}.description`)}
        trailing={<Icon icon={Lock} color="muted-foreground" size={20} />}
        isDestructive={scope === 'everything'}
        onPress={() => setPhase('asking')}
      />
      <AdultGateSheet
        isOpen={phase === 'asking' && !gate.isOpen}
        onPass={gate.passGate}
        onCancel={closeSheets}
      />
      <ConfirmSheet
        isOpen={phase !== 'idle' && gate.isOpen}
        title={t(`settings.deletion.${scope}.title`)}
        message={
          programCount === null
            ? t(`settings.deletion.${scope}.messageUncounted`)
            : t(`settings.deletion.${scope}.message`, { count: programCount })
        }
        confirmLabel={t(`settings.deletion.${scope}.confirm`)}
        isLoading={phase === 'deleting'}
        onConfirm={() => void confirmDeletion()}
        onCancel={closeSheets}
      />
    </>
  );
}
