import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StatusMessage } from '@/components/ui/status-message';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { CARD_CATEGORIES, type CardCategory, type CardDef } from '@/lib/cards/card-def';
import { CARDS } from '@/lib/cards/deck';
import { searchCards } from '@/lib/cards/search-cards';
import { CardGrid } from './card-grid';
import type { CardTileActions } from './card-tile';
import { SearchField } from './search-field';
import { useVoiceSearch } from './use-voice-search';
import { VoiceHint } from './voice-hint';

function getCategoryCards(category: CardCategory): CardDef[] {
  return CARDS.filter((card) => card.category === category);
}

/** The search field, and under it one category or the results from all four. */
export function CardBrowser({ onOpen, onQuickAdd }: CardTileActions): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<CardCategory>('control');
  const voice = useVoiceSearch(setQuery);

  const isSearching = query.trim() !== '';
  const cards = isSearching ? searchCards(query) : getCategoryCards(category);
  // A screen reader's speech would reach the open microphone.
  const isResultAnnounced = isSearching && voice.status !== 'listening';
  useAnnouncement(isResultAnnounced ? t('library.resultCount', { count: cards.length }) : null);

  function openCard(card: CardDef): void {
    Keyboard.dismiss();
    voice.stopListening();
    onOpen(card);
  }

  function showCategories(): void {
    Keyboard.dismiss();
    setQuery('');
  }

  return (
    <>
      <View className="gap-2.5 px-4 pb-1.5 pt-1">
        <SearchField query={query} onChange={setQuery} voice={voice} />
        {/* Hidden during a search, so that results fit above the keyboard of a small phone. */}
        {!isSearching && (
          <>
            <VoiceHint status={voice.status} />
            <SegmentedControl
              accessibilityLabel={t('library.categories')}
              options={CARD_CATEGORIES.map((value) => ({
                value,
                label: t(`common.category.${value}`),
                detail: String(getCategoryCards(value).length),
              }))}
              value={category}
              onChange={setCategory}
            />
          </>
        )}
      </View>
      <CardGrid
        cards={cards}
        onOpen={openCard}
        onQuickAdd={onQuickAdd}
        emptyState={
          <View className="px-4 pt-4">
            <StatusMessage
              title={t('library.noMatch.title')}
              message={t('library.noMatch.message')}
              expression="curious"
            >
              <Button
                variant="secondary"
                label={t('library.noMatch.showAll')}
                onPress={showCategories}
              />
            </StatusMessage>
          </View>
        }
      />
    </>
  );
}
