import fc from 'fast-check';
import { CARD_CATEGORIES } from '@/lib/cards/card-def';
import { CARDS } from '@/lib/cards/deck';
import { searchCards } from '@/lib/cards/search-cards';

const searchLabels = (query) => searchCards(query).map((card) => card.label);

describe('searchCards', () => {
  it('ranks an exact label first', () => {
    const labels = CARDS.map((card) => card.label);
    expect(labels.map((label) => searchLabels(label)[0])).toEqual(labels);
  });

  it('ranks the card of an exact alias first', () => {
    const misrankedAliases = CARDS.flatMap((card) =>
      card.aliases.filter((alias) => searchCards(alias)[0] !== card),
    );
    expect(misrankedAliases).toEqual([]);
  });

  it.each(CARD_CATEGORIES)('lists the whole %s category first', (category) => {
    const expectedCards = CARDS.filter((card) => card.category === category);
    expect(searchCards(category).slice(0, expectedCards.length)).toEqual(expectedCards);
  });

  it('keeps a card in the results while its label is typed', () => {
    const failingPrefixes = CARDS.flatMap((card) =>
      [...card.label]
        .map((_, index) => card.label.slice(0, index + 1))
        .filter((prefix) => !searchCards(prefix).includes(card)),
    );
    expect(failingPrefixes).toEqual([]);
  });

  it.each([
    ['forwrd', 'Forward'],
    ['fowad', 'Forward'],
    ['bakwerd', 'Backward'],
    ['dackward', 'Backward'],
    ['tern rite', 'Turn Right'],
    ['ternrite', 'Turn Right'],
    ['lfet', 'Turn Left'],
    ['strat', 'Start'],
    ['lites', 'Lights'],
    ['lite', 'Lights'],
    ['lite of', 'Lights Off'],
    ['repeet', 'Repeat'],
    ['culer', 'Light Color'],
    ['kwiet', 'Quiet Mode'],
    ['obstical', 'If Obstacle'],
  ])('ranks the misspelling "%s" as %s', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  it.each([
    ['omitted', (label, index) => label.slice(0, index) + label.slice(index + 1)],
    ['doubled', (label, index) => label.slice(0, index + 1) + label.slice(index)],
    [
      'swapped with the next',
      (label, index) =>
        label.slice(0, index) + label.charAt(index + 1) + label[index] + label.slice(index + 2),
    ],
  ])(
    'ranks at least 95 percent of the labels first with a letter after the first %s',
    (_, misspell) => {
      const hits = CARDS.filter((card) => card.label.length > 3).flatMap((card) =>
        [...card.label.slice(1)].map(
          (_, index) => searchCards(misspell(card.label, index + 1))[0] === card,
        ),
      );
      expect(hits.filter(Boolean).length / hits.length).toBeGreaterThanOrEqual(0.95);
    },
  );

  it.each([
    ['Turn left.', 'Turn Left'],
    ['make it go backwards please', 'Backward'],
    ['Go forward 20 centimetres', 'Forward'],
    ['Turn the lights off!', 'Lights Off'],
    ['turn on the lights', 'Lights'],
    ['make the lights red', 'Light Color'],
    ['turn the lights green', 'Light Color'],
    ['flash the lights', 'Blink'],
    ['stop the car', 'Brake'],
    ['Repeat for ever', 'Repeat Forever'],
    ["if there's a wall", 'If Obstacle'],
    ['R.C. mode', 'RC Mode'],
    ['turn write', 'Turn Right'],
    ['weight', 'Wait'],
    ['spinning', 'Spin'],
    ['dancing', 'Spin'],
    ['flashing lights', 'Blink'],
    ["Let's go!", 'Go'],
  ])('ranks the dictated phrase "%s" as %s', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  it.each(['  TURN   LEFT ', 'turn-left', 'turn_left', 'Türn left?', '\tturn\nleft'])(
    'treats %j like "turn left"',
    (query) => {
      expect(searchCards(query)).toEqual(searchCards('turn left'));
    },
  );

  it.each(['banana', 'pizza', 'xyzzy', 'qwerty', 'asdfgh', 'zzzz', '???', '12345', '🚗'])(
    'finds nothing for "%s"',
    (query) => {
      expect(searchCards(query)).toEqual([]);
    },
  );

  it.each(['cat', 'dog', 'sad', 'What is your name?'])(
    'finds nothing for the unrelated "%s", which resembles an alias',
    (query) => {
      expect(searchCards(query)).toEqual([]);
    },
  );

  it('returns the whole deck for a blank query', () => {
    expect(searchCards(' \n')).toEqual(CARDS);
  });

  it('reads only the start of a huge query', () => {
    expect(searchLabels(`horn ${'.'.repeat(1_000_000)} forward`)).toEqual(['Horn']);
  });

  it('never lists a card twice', () => {
    const wordArbitrary = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom(...CARDS.flatMap((card) => [card.label, ...card.aliases])),
    );
    fc.assert(
      fc.property(fc.array(wordArbitrary, { maxLength: 3 }), (words) => {
        const cards = searchCards(words.join(' '));
        expect(new Set(cards).size).toBe(cards.length);
      }),
    );
  });
});
