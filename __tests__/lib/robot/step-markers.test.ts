import { findStepOfLine, mapStepsToLines } from '@/lib/robot/step-markers';

const CODE = 'import car\n\ncar.start_program()  # step 1\r\nprint("# step 9")\nbeep()  # step 4\n';

it('maps each trailing marker to its line', () => {
  expect([...mapStepsToLines(CODE)]).toEqual([
    [1, 3],
    [4, 5],
  ]);
});

it('maps a repeated marker to no line', () => {
  expect(mapStepsToLines('a()  # step 2\na()  # step 2\n').get(2)).toBeNull();
});

it.each([
  [5, 4],
  [1, null],
  [99, null],
])('finds that line %i has step %s', (line, expectedStep) => {
  expect(findStepOfLine(CODE, line)).toBe(expectedStep);
});
