import Package from 'lucide-react-native/icons/package';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Confetti } from '@/components/run/confetti';
import { IconButton } from '@/components/ui/icon-button';
import { Panel } from '@/components/ui/panel';
import { Sheet } from '@/components/ui/sheet';
import type { TestDriveStore } from '@/lib/simulator/test-drive-store';
import { BoxEditor } from './box-editor';
import { DriveStatus } from './drive-status';
import { PlayMat } from './play-mat';

/** The mat above its status line. Fills its parent. */
export const DriveScene = memo(function DriveScene({
  store,
}: {
  store: TestDriveStore;
}): ReactElement {
  const { t } = useTranslation();
  const isDone = useStore(store, (state) => state.phase === 'done');
  const [isBoxEditorOpen, setIsBoxEditorOpen] = useState(false);

  return (
    <Panel className="flex-1">
      <PlayMat store={store} />
      <IconButton
        icon={Package}
        accessibilityLabel={t('simulator.boxes.title')}
        onPress={() => setIsBoxEditorOpen(true)}
        className="absolute right-2 top-2"
      />
      <DriveStatus store={store} />
      {isDone && <Confetti />}
      <Sheet
        isOpen={isBoxEditorOpen}
        onClose={() => setIsBoxEditorOpen(false)}
        title={t('simulator.boxes.title')}
      >
        <BoxEditor store={store} />
      </Sheet>
    </Panel>
  );
});
