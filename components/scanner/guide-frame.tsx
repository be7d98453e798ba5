import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import type { Rect, Size } from '@/lib/scanning/preview-geometry';
import type { ColorToken } from '@/lib/theme/theme-colors';
import type { ScanNotice } from './use-card-scans';

const RADIUS = 28;
const COLOR_BY_NOTICE: Record<ScanNotice['kind'], ColorToken> = {
  added: 'light-green',
  undone: 'primary',
  unknown: 'light-red',
  refused: 'light-red',
};

function createRoundedRectPath({ x, y, width, height }: Rect): string {
  const arc = `a${RADIUS} ${RADIUS} 0 0 1`;
  return [
    `M${x + RADIUS} ${y}`,
    `H${x + width - RADIUS}${arc} ${RADIUS} ${RADIUS}`,
    `V${y + height - RADIUS}${arc} ${-RADIUS} ${RADIUS}`,
    `H${x + RADIUS}${arc} ${-RADIUS} ${-RADIUS}`,
    `V${y + RADIUS}${arc} ${RADIUS} ${-RADIUS}z`,
  ].join('');
}

interface GuideFrameProps {
  rect: Rect;
  previewSize: Size;
  notice: ScanNotice | null;
}

/** Outlines the area in which a code counts, and dims the rest of the preview. */
export function GuideFrame({ rect, previewSize, notice }: GuideFrameProps): ReactElement {
  const colors = useThemeColors();
  const outline = createRoundedRectPath(rect);

  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path
          d={`M0 0H${previewSize.width}V${previewSize.height}H0z${outline}`}
          fill={colors.ink}
          fillOpacity={0.35}
          fillRule="evenodd"
        />
        <Path
          d={outline}
          fill="none"
          stroke={colors[notice ? COLOR_BY_NOTICE[notice.kind] : 'primary']}
          strokeWidth={5}
        />
      </Svg>
    </View>
  );
}
