import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Text as SvgText } from 'react-native-svg';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import type { Point } from '@/lib/aruco/types';
import { CARD_FONT_FAMILY } from '@/lib/printing/svg-elements';
import type { RowMarker } from '@/lib/scanning/read-row';

const BADGE_RADIUS = 13;
const BADGE_FONT_SIZE = 15;

interface BadgeProps {
  center: Point;
  label: string;
  fill: string;
  labelColor: string;
}

function Badge({ center: { x, y }, label, fill, labelColor }: BadgeProps): ReactElement {
  const colors = useThemeColors();
  return (
    <>
      <Circle cx={x} cy={y} r={BADGE_RADIUS} fill={fill} stroke={colors.white} strokeWidth={2} />
      <SvgText
        x={x}
        y={y + BADGE_FONT_SIZE * 0.35}
        fill={labelColor}
        fontFamily={CARD_FONT_FAMILY}
        fontSize={BADGE_FONT_SIZE}
        textAnchor="middle"
      >
        {label}
      </SvgText>
    </>
  );
}

function MarkerOutline({ marker }: { marker: RowMarker }): ReactElement {
  const colors = useThemeColors();
  const { card, position, corners, center } = marker;
  const token = card?.category ?? 'destructive';
  const points = corners.map(({ x, y }) => `${x},${y}`).join(' ');
  const bottom = Math.max(...corners.map(({ y }) => y));

  return (
    <>
      <Polygon
        points={points}
        fill="none"
        stroke={colors.white}
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <Polygon
        points={points}
        fill="none"
        stroke={colors[token]}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Badge
        center={{ x: center.x, y: bottom + BADGE_RADIUS + 4 }}
        label={card ? String(position) : '?'}
        fill={colors[token]}
        labelColor={colors[`${token}-foreground`]}
      />
    </>
  );
}

function GapMark({ from, to }: { from: Point; to: Point }): ReactElement {
  const colors = useThemeColors();
  return (
    <Badge
      center={{ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }}
      label="?"
      fill={colors.primary}
      labelColor={colors['primary-foreground']}
    />
  );
}

/** Outlines each marker on the preview in its category color, with its order number. */
export function RowOutlines({ row }: { row: readonly RowMarker[] }): ReactElement {
  return (
    <View aria-hidden testID="row-outlines" pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {row.map((marker, index) => {
          const nextMarker = row[index + 1];
          return (
            <Fragment key={index}>
              <MarkerOutline marker={marker} />
              {marker.isFollowedByGap && nextMarker && (
                <GapMark from={marker.center} to={nextMarker.center} />
              )}
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
