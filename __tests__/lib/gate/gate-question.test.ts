import fc from 'fast-check';
import { createGateQuestion, getProduct } from '@/lib/gate/gate-question';

const randomValue = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

function createQuestion(value, previousQuestion?) {
  const random = jest.spyOn(Math, 'random').mockReturnValue(value);
  const question = createGateQuestion(previousQuestion);
  random.mockRestore();
  return question;
}

test('questions run from 13 x 6 to 19 x 9', () => {
  expect(createQuestion(0)).toEqual({ multiplicand: 13, multiplier: 6 });
  expect(createQuestion(0.999)).toEqual({ multiplicand: 19, multiplier: 9 });
});

test('the next question never has the answer of the previous one', () => {
  fc.assert(
    fc.property(randomValue, randomValue, (firstValue, secondValue) => {
      const question = createQuestion(firstValue);
      expect(getProduct(createQuestion(secondValue, question))).not.toBe(getProduct(question));
    }),
  );
});
