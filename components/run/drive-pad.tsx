import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import Move from 'lucide-react-native/icons/move';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '@/components/ui/icon';
import { clampToUnitCircle, NO_DEFLECTION, type Deflection } from '@/lib/robot/drive-speeds';

const KNOB_SCALE = 0.32;
const KNOB_INSET = 8;

const VERTICAL_ARROWS = [
  { icon: ChevronUp, className: 'absolute top-2' },
  { icon: ChevronDown, className: 'absolute bottom-2' },
];
const HORIZONTAL_ARROWS = [
  { icon: ChevronLeft, className: 'absolute left-2' },
  { icon: ChevronRight, className: 'absolute right-2' },
];

interface DrivePadProps {
  /** A `joystick` moves in a circle; a `lever` moves only up and down. */
  variant: 'joystick' | 'lever';
  height: number;
  testID: string;
  /** Called with `NO_DEFLECTION` when the finger lifts or the system cancels the touch. */
  onDeflect: (deflection: Deflection) => void;
}

/** A knob that follows one finger and returns to the center on release. */
export function DrivePad({ variant, height, testID, onDeflect }: DrivePadProps): ReactElement {
  const [deflection, setDeflection] = useState(NO_DEFLECTION);
  const isJoystick = variant === 'joystick';
  const knobSize = height * KNOB_SCALE;
  const width = isJoystick ? height : knobSize + 2 * KNOB_INSET;
  const travel = (height - knobSize) / 2 - KNOB_INSET;
  const arrows = isJoystick ? [...VERTICAL_ARROWS, ...HORIZONTAL_ARROWS] : VERTICAL_ARROWS;

  function applyDeflection(nextDeflection: Deflection): void {
    setDeflection(nextDeflection);
    onDeflect(nextDeflection);
  }

  function followTouch(touch: { x: number; y: number }): void {
    const x = isJoystick ? (touch.x - width / 2) / travel : 0;
    applyDeflection(clampToUnitCircle({ x, y: (height / 2 - touch.y) / travel }));
  }

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(followTouch)
    .onUpdate(followTouch)
    .onFinalize(() => applyDeflection(NO_DEFLECTION));

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={testID}
        collapsable={false}
        className="items-center justify-center rounded-full border-2 border-border bg-card"
        style={{ width, height }}
      >
        <View
          className="absolute rounded-full bg-muted"
          style={{ width: isJoystick ? height * 0.62 : 14, height: height * 0.62 }}
        />
        {arrows.map(({ icon, className }) => (
          <View key={className} className={className}>
            <Icon icon={icon} color="muted-foreground" size={height * 0.13} />
          </View>
        ))}
        <View
          className="rounded-full bg-primary-edge pb-1.5"
          style={{
            width: knobSize,
            height: knobSize,
            transform: [
              { translateX: deflection.x * travel },
              { translateY: -deflection.y * travel },
            ],
          }}
        >
          <View className="flex-1 items-center justify-center rounded-full bg-primary">
            <Icon
              icon={isJoystick ? Move : GripHorizontal}
              color="primary-foreground"
              size={knobSize * 0.4}
            />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}
