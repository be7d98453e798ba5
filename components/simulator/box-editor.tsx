import { clsx } from 'clsx';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CarTopView } from '@/components/ui/car-top-view';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { describeCell } from '@/lib/simulator/describe-drive';
import { isSameCell, START_CELL, type Cell } from '@/lib/simulator/grid';
import type { BoxRefusal, TestDriveStore } from '@/lib/simulator/test-drive-store';
import { listCellRows, START_AREA } from '@/lib/simulator/viewport';
import { BoxPicture } from './box-picture';

const CELL_ROWS = listCellRows(START_AREA);
const PICTURE_SIZE = 46;

interface CellCheckboxProps {
  cell: Cell;
  hasBox: boolean;
  onPress: () => void;
}

function CellCheckbox({ cell, hasBox, onPress }: CellCheckboxProps): ReactElement {
  const isStart = isSameCell(cell, START_CELL);
  return (
    <Pressable
      role="checkbox"
      aria-label={describeCell(cell)}
      aria-checked={hasBox}
      disabled={isStart}
      onPress={onPress}
      className={clsx(
        'h-[52px] w-[52px] items-center justify-center rounded-xl border-2 border-mat-line active:opacity-60',
        isStart ? 'bg-success-soft' : 'bg-mat',
      )}
    >
      {isStart && <CarTopView size={PICTURE_SIZE} />}
      {hasBox && <BoxPicture size={PICTURE_SIZE} />}
    </Pressable>
  );
}

/** The squares around the start as checkboxes, for users who cannot tap the mat. */
export function BoxEditor({ store }: { store: TestDriveStore }): ReactElement {
  const { t } = useTranslation();
  const boxes = useStore(store, (state) => state.boxes);
  const { toggleBox, clearBoxes } = store.getState();
  const [refusal, setRefusal] = useState<BoxRefusal | null>(null);
  const refusalMessage = refusal && t(`simulator.boxes.refused.${refusal}`);
  useAnnouncement(refusalMessage);

  return (
    <View className="gap-3">
      <Text className="text-center text-muted-foreground">{t('simulator.boxes.hint')}</Text>
      <View className="items-center gap-1">
        {CELL_ROWS.map((cells, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-1">
            {cells.map((cell) => (
              <CellCheckbox
                key={cell.column}
                cell={cell}
                hasBox={boxes.some((box) => isSameCell(box, cell))}
                onPress={() => setRefusal(toggleBox(cell))}
              />
            ))}
          </View>
        ))}
      </View>
      {refusalMessage && <Banner message={refusalMessage} />}
      <Button
        label={t('simulator.boxes.clear')}
        icon={Trash}
        variant="secondary"
        size="regular"
        isDisabled={boxes.length === 0}
        onPress={clearBoxes}
      />
    </View>
  );
}
