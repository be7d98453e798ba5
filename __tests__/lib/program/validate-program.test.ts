import { validateProgram } from '@/lib/program/validate-program';
import { buildBlocks } from '@/test/block-builders';

function listErrors(cardIds) {
  return validateProgram(buildBlocks(cardIds.split(' '))).map(
    ({ errorCode, position }) => `${errorCode}@${position}`,
  );
}

function nestRepeats(depth) {
  return `start ${'repeat '.repeat(depth)}${'end '.repeat(depth)}end`;
}

describe('validateProgram', () => {
  it('has no errors for an empty program', () => {
    expect(validateProgram([])).toEqual([]);
  });

  it.each([
    'start end',
    'start dash forward end',
    'start if_clear else beep end end',
    nestRepeats(8),
  ])('accepts "%s"', (cardIds) => {
    expect(listErrors(cardIds)).toEqual([]);
  });

  it.each([
    ['forward end', 'missing_start@1'],
    ['start forward start end', 'extra_start@3'],
    ['start forward', 'missing_end@2'],
    ['start repeat forward end', 'missing_end@4'],
    ['start forward dash end', 'misplaced_mode@3'],
    ['start dash patrol end', 'extra_mode@3'],
    ['start repeat else end end', 'misplaced_else@3'],
    ['start if_clear else else end end', 'misplaced_else@4'],
    [nestRepeats(10), 'nesting_too_deep@10'],
  ])('reports "%s" as %s', (cardIds, expectedError) => {
    expect(listErrors(cardIds)).toEqual([expectedError]);
  });

  it.each([
    ['dash forward end', 'missing_start@1'],
    ['forward start dash end', 'missing_start@1'],
    ['start repeat forward', 'unclosed_body@2'],
    ['start end beep horn', 'block_after_end@3'],
    ['start if_clear end else beep end end', 'misplaced_else@4'],
  ])('omits the follow-on errors of "%s"', (cardIds, expectedError) => {
    expect(listErrors(cardIds)).toEqual([expectedError]);
  });

  it('lists independent errors by position', () => {
    expect(listErrors('forward dash beep')).toEqual([
      'missing_start@1',
      'misplaced_mode@2',
      'missing_end@3',
    ]);
  });
});
