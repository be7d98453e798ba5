import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { getJoystickSpeeds, getLeverSpeed, type Deflection } from '@/lib/robot/drive-speeds';
import type { RemoteMode } from '@/lib/robot/parse-report';
import { DrivePad } from './drive-pad';

const DEFAULT_HEIGHT = 160;
const SIDES = ['left', 'right'] as const;

const ACTION_DURATION_MS = 1000;
const ACTIONS = [
  { name: 'forward', left: 60, right: 60 },
  { name: 'backward', left: -60, right: -60 },
  { name: 'left', left: -35, right: 35 },
  { name: 'right', left: 35, right: -35 },
] as const;

interface RemoteControlsProps {
  mode: RemoteMode;
  /** Speeds are -100 to 100; releasing the controls gives 0, 0. */
  onDrive: (left: number, right: number) => void;
  height?: number;
}

function TankLevers({
  height,
  onDrive,
}: Omit<Required<RemoteControlsProps>, 'mode'>): ReactElement {
  const { t } = useTranslation();
  const speeds = useRef({ left: 0, right: 0 });

  function moveLever(side: (typeof SIDES)[number], deflection: Deflection): void {
    speeds.current[side] = getLeverSpeed(deflection);
    onDrive(speeds.current.left, speeds.current.right);
  }

  return (
    <View className="w-full flex-row justify-around gap-6">
      {SIDES.map((side) => (
        <View key={side} className="items-center gap-1">
          <DrivePad
            variant="lever"
            height={height}
            testID={`${side}-lever`}
            onDeflect={(deflection) => moveLever(side, deflection)}
          />
          <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t(`run.remote.${side}Lever`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/**
 * A joystick or two levers. A screen reader cannot hold a control, so it gets one element whose
 * actions each drive for `ACTION_DURATION_MS` and then stop.
 */
export function RemoteControls({
  mode,
  onDrive,
  height = DEFAULT_HEIGHT,
}: RemoteControlsProps): ReactElement {
  const { t } = useTranslation();
  const actionTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(actionTimer.current), []);

  function performAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    clearTimeout(actionTimer.current);
    actionTimer.current = setTimeout(() => onDrive(0, 0), ACTION_DURATION_MS);
    onDrive(action.left, action.right);
  }

  return (
    <View
      accessible
      role="group"
      aria-label={t(`run.remote.${mode}.label`)}
      accessibilityHint={t('run.remote.actionHint')}
      accessibilityActions={ACTIONS.map(({ name }) => ({
        name,
        label: t(`run.remote.action.${name}`),
      }))}
      onAccessibilityAction={performAction}
      className="items-center self-stretch"
    >
      {mode === 'tank' ? (
        <TankLevers height={height} onDrive={onDrive} />
      ) : (
        <DrivePad
          variant="joystick"
          height={height}
          testID="joystick"
          onDeflect={(deflection) => onDrive(...getJoystickSpeeds(deflection))}
        />
      )}
    </View>
  );
}
