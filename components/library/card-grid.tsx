import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { CardDef } from '@/lib/cards/card-def';
import { CardTile, type CardTileActions } from './card-tile';
import { getColumnCount } from './get-column-count';

/** With a tile's own 6 dp, this gives the screen's side padding of 16 dp. */
const GRID_PADDING = 10;

interface CardGridProps extends CardTileActions {
  cards: readonly CardDef[];
  emptyState: ReactElement;
}

export function CardGrid({ cards, emptyState, ...actions }: CardGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <FlashList
      // A new list starts at the top, and keeps the reading order that recycling would shuffle.
      key={cards.map((card) => card.id).join()}
      data={cards}
      keyExtractor={(card) => card.id}
      renderItem={({ item }) => <CardTile card={item} {...actions} />}
      numColumns={getColumnCount(width - 2 * GRID_PADDING, fontScale)}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom: GRID_PADDING }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
