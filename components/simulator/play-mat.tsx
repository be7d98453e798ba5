import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useStores } from '@/lib/app-context';
import { getCellAt, START_CELL } from '@/lib/simulator/grid';
import type { TestDriveStore } from '@/lib/simulator/test-drive-store';
import { unprojectPoint, type Size } from '@/lib/simulator/viewport';
import { CELL_SPRITE_SIZE, CellSprite } from './cell-sprite';
import { MatBoxes } from './mat-boxes';
import { MatCar } from './mat-car';
import { MatLines } from './mat-lines';
import { ToneBubble } from './tone-bubble';
import { useMatMotion } from './use-mat-motion';

interface PlayMatProps {
  store: TestDriveStore;
}

function SizedPlayMat({ store, size }: PlayMatProps & { size: Size }): ReactElement {
  const { t } = useTranslation();
  const { toasts } = useStores();
  const motion = useMatMotion(store, size);
  const lastTone = useStore(store, (state) => state.lastTone);

  const tapGesture = Gesture.Tap()
    .withTestId('mat-tap')
    .runOnJS(true)
    .onEnd((point) => {
      const cell = getCellAt(unprojectPoint(motion.camera.get(), point));
      const refusal = store.getState().toggleBox(cell);
      if (refusal)
        toasts.getState().showToast({ message: t(`simulator.boxes.refused.${refusal}`) });
    });

  return (
    <GestureDetector gesture={tapGesture}>
      <View collapsable={false} className="flex-1">
        <View pointerEvents="none" className="flex-1">
          <CellSprite camera={motion.camera} cell={START_CELL}>
            <View className="absolute inset-0 items-center justify-center bg-success-soft">
              <Icon icon={Flag} color="success" size={CELL_SPRITE_SIZE / 2} />
            </View>
          </CellSprite>
          <MatLines store={store} {...motion} />
          <MatBoxes store={store} camera={motion.camera} />
          <MatCar store={store} {...motion} />
          {lastTone && <ToneBubble key={lastTone.count} tone={lastTone.tone} {...motion} />}
          <View className="absolute bottom-1.5 right-1.5 rounded-full border border-mat-line bg-card px-2 py-0.5">
            <Text variant="caption" maxFontSizeMultiplier={1} className="text-xs">
              {t('simulator.scale')}
            </Text>
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

/** The mat from above, filling its parent. A tap adds or removes a box. */
export function PlayMat({ store }: PlayMatProps): ReactElement {
  const { t } = useTranslation();
  const boxCount = useStore(store, (state) => state.boxes.length);
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View
      accessible
      role="img"
      aria-label={t('simulator.matLabel', { count: boxCount })}
      className="flex-1 overflow-hidden bg-mat"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another can report an empty layout.
        if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <SizedPlayMat store={store} size={size} />}
    </View>
  );
}
