import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { CardDef } from '@/lib/cards/card-def';
import { createCardSvg, type CardFace } from '@/lib/printing/card-artwork';
import { CARD_HEIGHT, CARD_WIDTH } from '@/lib/printing/svg-elements';

const CORNER_RADIUS_PER_WIDTH = 0.08;

interface CardPictureProps {
  card: CardDef;
  face: CardFace;
  width: number;
}

/** The printed card, from the same artwork. Hidden from screen readers: name the card beside it. */
export function CardPicture({ card, face, width }: CardPictureProps): ReactElement {
  const xml = useMemo(() => createCardSvg(card, face), [card, face]);
  const height = (width * CARD_HEIGHT) / CARD_WIDTH;

  return (
    <View
      aria-hidden
      className="border border-border bg-white"
      style={{ width, height, borderRadius: width * CORNER_RADIUS_PER_WIDTH }}
    >
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
}
