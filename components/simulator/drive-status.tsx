import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Mascot } from '@/components/ui/mascot';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { MascotExpression } from '@/lib/artwork/mascot';
import { describeDrive } from '@/lib/simulator/describe-drive';
import type { TestDrivePhase } from '@/lib/simulator/test-drive-state';
import type { TestDriveStore } from '@/lib/simulator/test-drive-store';

const APPEARANCES: Record<TestDrivePhase, { expression: MascotExpression; surface: string }> = {
  ready: { expression: 'happy', surface: 'bg-card' },
  playing: { expression: 'happy', surface: 'bg-card' },
  paused: { expression: 'curious', surface: 'bg-card' },
  done: { expression: 'cheering', surface: 'bg-success-soft' },
  collided: { expression: 'worried', surface: 'bg-primary-soft' },
};

/** Separate from the mascot, because the text changes with every step. */
function StatusText({ store }: { store: TestDriveStore }): ReactElement {
  const { title, detail } = useStore(store, useShallow(describeDrive));
  // Steps change faster than speech, so they are announced only at a pause.
  const isAnnounced = useStore(
    store,
    (state) => state.phase !== 'playing' || state.remoteMode !== null,
  );
  useAnnouncement(isAnnounced ? `${title} ${detail}` : null);

  return (
    <View accessible className="flex-1">
      <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="font-extrabold leading-5">
        {title}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {detail}
      </Text>
    </View>
  );
}

export function DriveStatus({ store }: { store: TestDriveStore }): ReactElement {
  const { expression, surface } = useStore(store, (state) => APPEARANCES[state.phase]);
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 border-t-2 border-border px-2.5 py-1.5',
        surface,
      )}
    >
      <Mascot size={40} expression={expression} />
      <StatusText store={store} />
    </View>
  );
}
