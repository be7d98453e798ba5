import { fitBlockText } from '@/components/blocks/fit-block-text';

const SET_DIRECTION = { label: 'Set Direction', value: 'Backward', hasSwatch: false };
const PHONE_SIZE = { width: 260, height: 51 };
const LARGE_TEXT_SIZE = { width: 260, height: 95 };

describe('fitBlockText', () => {
  it('keeps the full size when the label and the value fit', () => {
    expect(fitBlockText(SET_DIRECTION, PHONE_SIZE, 1)).toMatchObject({
      labelFontSize: 19,
      valueFontSize: 16,
    });
  });

  it('doubles a short label at a font scale of 2', () => {
    const beep = { label: 'Beep', value: '', hasSwatch: false };

    expect(fitBlockText(beep, LARGE_TEXT_SIZE, 2).labelFontSize).toBe(38);
  });

  it('shrinks a label whose longest word would break beside the value', () => {
    expect(fitBlockText(SET_DIRECTION, LARGE_TEXT_SIZE, 2).labelFontSize).toBe(25);
  });

  it('shrinks a label whose lines would be taller than the block', () => {
    const closer = { label: 'End of Repeat Until Obstacle', value: '', hasSwatch: false };

    expect(fitBlockText(closer, { width: 150, height: 51 }, 1).labelFontSize).toBe(18);
  });

  it('stops shrinking at 13 dp', () => {
    expect(fitBlockText(SET_DIRECTION, { width: 60, height: 51 }, 1)).toMatchObject({
      labelFontSize: 13,
      valueFontSize: 13,
    });
  });
});
