import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { CarTopView } from '@/components/ui/car-top-view';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { createPointGesture } from './create-point-gesture';

// The drawing is centered on the origin of a 200 x 200 coordinate system.
const RADIUS = 82;
const SNAP_DEGREES = 5;
const TICK_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

/** The SVG coordinates of the point on the rim at `angle` degrees clockwise from the top. */
function formatRimPoint(angle: number): string {
  const radians = (angle * Math.PI) / 180;
  return `${(RADIUS * Math.sin(radians)).toFixed(2)} ${(-RADIUS * Math.cos(radians)).toFixed(2)}`;
}

interface AngleDialProps {
  angle: number;
  turnsLeft: boolean;
  onChange: (angle: number) => void;
}

/** Shows the car after the turn. Hidden from screen readers, which use the steppers and presets. */
export function AngleDial({ angle, turnsLeft, onChange }: AngleDialProps): ReactElement {
  const colors = useThemeColors();
  const size = Math.min(200, useWindowDimensions().height * 0.24);
  const sign = turnsLeft ? -1 : 1;
  // Two half arcs, because one SVG arc cannot draw a full circle.
  const arcs = [angle / 2, angle].map((end) => `A${RADIUS} ${RADIUS} 0 0 1 ${formatRimPoint(end)}`);

  const gesture = createPointGesture('angle-dial', ({ x, y }) => {
    const degrees = (Math.atan2(sign * (x - size / 2), size / 2 - y) * 180) / Math.PI;
    const snappedDegrees = Math.round(degrees / SNAP_DEGREES) * SNAP_DEGREES;
    onChange(snappedDegrees > 0 ? snappedDegrees : snappedDegrees + 360);
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        collapsable={false}
        className="items-center justify-center self-center"
        style={{ width: size, height: size }}
      >
        <Svg width={size} height={size} viewBox="-100 -100 200 200">
          <G
            transform={`scale(${sign} 1)`}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Circle r={RADIUS} fill={colors.card} stroke={colors.border} />
            <Path
              d={`M0 0V${-RADIUS}${arcs.join('')}Z`}
              fill={colors.movement}
              stroke={colors['movement-edge']}
            />
            {TICK_ANGLES.map((tickAngle) => (
              <Path
                key={tickAngle}
                d={`M0 ${6 - RADIUS}v7`}
                stroke={colors['muted-foreground']}
                transform={`rotate(${tickAngle})`}
              />
            ))}
            <Circle
              cy={-RADIUS}
              r={15}
              fill={colors.white}
              stroke={colors['primary-edge']}
              strokeWidth={4}
              transform={`rotate(${angle})`}
            />
          </G>
        </Svg>
        <View
          pointerEvents="none"
          className="absolute"
          style={{ transform: [{ rotate: `${sign * angle}deg` }] }}
        >
          <CarTopView size={size * 0.36} />
        </View>
      </View>
    </GestureDetector>
  );
}
