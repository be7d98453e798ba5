import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { THEME_COLORS } from '@/lib/theme/theme-colors';

// The car keeps its light colors in both schemes.
const colors = THEME_COLORS.light;

interface CarTopViewProps {
  size: number;
  /** The color value of the headlights; omitted while they are off. */
  lightColor?: string;
}

/** The mascot from above, facing up, centered in a square of `size` dp. */
export function CarTopView({
  size,
  lightColor = colors['primary-soft'],
}: CarTopViewProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 60 60">
      <G stroke={colors.ink} strokeWidth={2.2} strokeLinejoin="round" strokeLinecap="round">
        <Rect x={7} y={11} width={46} height={13} rx={4} fill={colors.tire} />
        <Rect x={7} y={37} width={46} height={13} rx={4} fill={colors.tire} />
        <Rect x={12.5} y={2} width={35} height={56} rx={13} fill={colors.primary} />
        <Circle cx={21} cy={8.5} r={3.8} fill={lightColor} strokeWidth={1.6} />
        <Circle cx={39} cy={8.5} r={3.8} fill={lightColor} strokeWidth={1.6} />
        <Path d="M17 20Q30 12 43 20L41 31H19Z" fill={colors.white} strokeWidth={1.8} />
        <Circle cx={25.5} cy={23} r={2} fill={colors.ink} />
        <Circle cx={34.5} cy={23} r={2} fill={colors.ink} />
        <Path d="M19 31V44Q19 48 23 48H37Q41 48 41 44V31" fill="none" strokeWidth={1.8} />
        <Circle cx={30} cy={39.5} r={3.4} fill={colors.mode} strokeWidth={1.6} />
      </G>
    </Svg>
  );
}
