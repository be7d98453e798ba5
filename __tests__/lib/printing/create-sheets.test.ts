import { CARDS } from '@/lib/cards/deck';
import { createSheets } from '@/lib/printing/create-sheets';

describe('createSheets', () => {
  it('has one of each card in the deck', () => {
    expect(createSheets('deck').flat()).toEqual(CARDS);
  });

  it('has every card in the class set', () => {
    expect([...new Set(createSheets('class').flat())]).toEqual(CARDS);
  });

  it('repeats only Forward, Turn, Repeat and End in the class set', () => {
    const cardIds = createSheets('class').flatMap((cards) => cards.map((card) => card.id));
    const repeatedIds = cardIds.filter((cardId, index) => cardIds.indexOf(cardId) !== index);
    expect(new Set(repeatedIds)).toEqual(
      new Set(['end', 'repeat', 'forward', 'turn_left', 'turn_right']),
    );
  });

  it('leaves no empty slot in the class set', () => {
    expect(createSheets('class').map((cards) => cards.length)).toEqual([9, 9, 9, 9, 9, 9]);
  });
});
