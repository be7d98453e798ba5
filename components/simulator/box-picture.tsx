import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useThemeColors } from '@/components/ui/use-theme-colors';

interface BoxPictureProps {
  size: number;
  isHit?: boolean;
}

/** A taped cardboard box from above. */
export function BoxPicture({ size, isHit = false }: BoxPictureProps): ReactElement {
  const colors = useThemeColors();
  const edge = colors['cardboard-edge'];
  return (
    <Svg width={size} height={size} viewBox="0 0 60 60">
      <G stroke={edge} strokeWidth={2.4} strokeLinejoin="round" strokeLinecap="round">
        <Rect x={2} y={2} width={56} height={56} rx={7} fill={edge} />
        <Rect x={2} y={2} width={56} height={51} rx={7} fill={colors.cardboard} />
        <Path d="M30 2V53" strokeWidth={1.6} />
        <Path
          d="M24 2H36V19L33 17L30 19L27 17L24 19ZM24 53H36V38L33 40L30 38L27 40L24 38Z"
          fill={colors['light-white']}
          fillOpacity={0.55}
          strokeWidth={1.4}
        />
        <Path
          d="M12 45V35M8.5 38.5L12 35L15.5 38.5M43 12H51M43 17H48"
          fill="none"
          strokeWidth={2}
        />
      </G>
      {isHit && (
        <Path
          d="M30 7L35 20L48 13L42 26L54 31L41 34L46 47L34 40L28 52L25 39L12 44L19 32L7 25L21 23L17 11L27 19Z"
          fill={colors['light-yellow']}
          stroke={colors.ink}
          strokeWidth={2.2}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
