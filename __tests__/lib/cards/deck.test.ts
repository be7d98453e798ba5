import { CARD_CATEGORIES } from '@/lib/cards/card-def';
import { getCardIcon } from '@/lib/cards/card-icons';
import {
  CARDS,
  findCardByBarcode,
  findCardByMarkerId,
  findCardByNfcPayload,
} from '@/lib/cards/deck';

// Printed cards outlive releases, so this order must never change.
const CARD_IDS_BY_MARKER_ID = `start go end repeat repeat_forever repeat_until_obstacle wait
  wait_until_clear if_obstacle if_clear else forward backward turn_left turn_right arc set_direction
  brake spin lights lights_off light_color blink horn beep speed_control grid_mode tank_mode rc_mode
  patrol dash careful_mode quiet_mode`.split(/\s+/);

describe('the deck', () => {
  it('keeps the printed codes of every card', () => {
    const expectedCodes = CARD_IDS_BY_MARKER_ID.map((id, markerId) => ({
      id,
      markerId,
      barcode: `TRD-${String(markerId).padStart(2, '0')}`,
      nfcPayload: `trundle:${id}`,
    }));

    expect(CARDS).toMatchObject(expectedCodes);
  });

  it('has 11, 8, 7 and 7 cards in its categories', () => {
    const counts = CARD_CATEGORIES.map(
      (category) => CARDS.filter((card) => card.category === category).length,
    );

    expect(counts).toEqual([11, 8, 7, 7]);
  });

  it('has a template placeholder for each parameter', () => {
    for (const card of CARDS) {
      expect(card.pythonTemplate.match(/(?<=\{)\w+/g) ?? []).toEqual(
        card.params.map((param) => param.key),
      );
    }
  });

  it('has a different icon for each card', () => {
    expect(new Set(CARDS.map((card) => getCardIcon(card.id))).size).toBe(33);
  });

  it('has no card for marker 33', () => {
    expect(findCardByMarkerId(33)).toBeUndefined();
  });

  it('matches a barcode in any letter case', () => {
    expect(findCardByBarcode(' trd-11\n').id).toBe('forward');
  });

  it('matches an NFC payload as an adult may type it', () => {
    expect(findCardByNfcPayload('Trundle:Forward ').id).toBe('forward');
  });
});
