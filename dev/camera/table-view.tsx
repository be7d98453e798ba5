import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, RadialGradient, Rect, Stop } from 'react-native-svg';
import { CardPicture } from '@/components/printing/card-picture';
import { CARD_HEIGHT, CARD_WIDTH } from '@/lib/printing/svg-elements';
import type { PlacedCard } from './table-layout';

const WOOD = { lit: '#7A624A', torchLit: '#C2A27E', shaded: '#33281F', seam: '#00000024' };
const PLANK_SEAMS = ['14%', '38%', '62%', '86%'];

interface TableViewProps {
  cards: readonly PlacedCard[];
  isTorchOn: boolean;
}

/** The dev camera's preview: cards on a wooden table. */
export function TableView({ cards, isTorchOn }: TableViewProps): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="table-light" cx="45%" cy="40%" r="80%">
            <Stop offset="0" stopColor={isTorchOn ? WOOD.torchLit : WOOD.lit} />
            <Stop offset="1" stopColor={WOOD.shaded} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#table-light)" />
        {PLANK_SEAMS.map((x) => (
          <Line key={x} x1={x} x2={x} y1="0" y2="100%" stroke={WOOD.seam} strokeWidth={2} />
        ))}
      </Svg>
      {cards.map(({ card, face, center, scale, rotationDegrees }, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            left: center.x - (CARD_WIDTH * scale) / 2,
            top: center.y - (CARD_HEIGHT * scale) / 2,
            transform: [{ rotate: `${rotationDegrees}deg` }],
          }}
        >
          <CardPicture card={card} face={face} width={CARD_WIDTH * scale} />
        </View>
      ))}
    </View>
  );
}
