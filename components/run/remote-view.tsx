import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useStores } from '@/lib/app-context';
import type { RemoteMode } from '@/lib/robot/parse-report';
import { RemoteControls } from './remote-controls';

const MIN_CONTROL_HEIGHT = 120;
const MAX_CONTROL_HEIGHT = 300;
/** Leaves room for the levers' captions, and keeps the joystick off the screen's edges. */
const CONTROL_MARGIN = 40;

export function RemoteView({ mode }: { mode: RemoteMode }): ReactElement {
  const { t } = useTranslation();
  const { run } = useStores();
  const [availableSize, setAvailableSize] = useState(0);
  const controlHeight = Math.min(MAX_CONTROL_HEIGHT, availableSize - CONTROL_MARGIN);
  useAnnouncement(t('run.remote.title'));

  return (
    <View className="flex-1 px-4 pt-2">
      <Text
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="text-center text-lg leading-6 text-muted-foreground"
      >
        {t(`run.remote.${mode}.hint`)}
      </Text>
      <View
        className="flex-1 justify-center"
        onLayout={({ nativeEvent: { layout } }) =>
          setAvailableSize(Math.min(layout.width, layout.height))
        }
      >
        <RemoteControls
          mode={mode}
          height={Math.max(MIN_CONTROL_HEIGHT, controlHeight)}
          onDrive={run.getState().setDriveSpeeds}
        />
      </View>
    </View>
  );
}
