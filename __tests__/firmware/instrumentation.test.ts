import fc from 'fast-check';
import { parseStepMarker } from '@/lib/robot/step-markers';
import { runOnFirmware } from '@/test/firmware/run-on-firmware';

it.each([
  {
    name: 'an if, elif and else chain',
    code: 'if 0:  # step 1\n  pass\nelif 0:  # step 2\n  pass\nelse:  # step 3\n  print("c")',
    expected: 'STEP 1, STEP 2, STEP 3, PRINT c',
  },
  {
    name: 'a condition with `or`',
    code: 'if 0 or 1:  # step 1\n  print("a")',
    expected: 'STEP 1, PRINT a',
  },
  {
    name: 'colons in a slice, a dict and a string',
    code: 'if "a:"[0:1] in {"a": 1}: print("b")  # step 1',
    expected: 'STEP 1, PRINT b',
  },
  {
    name: 'an assignment expression',
    code: 'x = 2\nwhile x := x - 1:  # step 1\n  print(x)',
    expected: 'STEP 1, PRINT 1, STEP 1',
  },
  {
    name: 'keywords with no space after them',
    code: 'if(1):  # step 1\n  for(a,b)in[(1,2)]:  # step 2\n    while(0):pass  # step 3',
    expected: 'STEP 1, STEP 2, LOOP 2 1, STEP 3',
  },
  {
    name: 'a loop over a bare tuple, with "in" inside its target',
    code: 'for index_in in "a", "b":  # step 1\n  print(index_in)',
    expected: 'STEP 1, LOOP 1 1, PRINT a, STEP 1, LOOP 1 2, PRINT b',
  },
  {
    name: 'names that start with a keyword',
    code: 'format_text = 1  # step 1\nif_clear = 2  # step 2\nwhileé = 3  # step 3',
    expected: 'STEP 1, STEP 2, STEP 3',
  },
  {
    name: 'the else of a loop, after a nested if',
    code: 'for x in []:\n  if x:\n    pass\nelse:  # step 1\n  print("a")',
    expected: 'PRINT a',
  },
  {
    name: 'def, try, except, else and finally',
    code: [
      ...['def f():', '  print("a")', 'try:', '  f()', 'except ValueError:', '  pass'],
      ...['else:', '  pass', 'finally:', '  pass'],
    ]
      .map((line) => (line.endsWith(':') ? `${line}  # step 1` : line))
      .join('\n'),
    expected: 'PRINT a',
  },
  {
    name: 'a marker inside a string',
    code: "print(\"a # step 1\")\nprint('b \\' # step 2')",
    expected: "PRINT a # step 1, PRINT b ' # step 2",
  },
  {
    name: 'code inside a triple-quoted string',
    code: 'print("""a  # step 1\nwhile True:  # step 2\n""", end="")',
    expected: 'PRINT a  # step 1, PRINT while True:  # step 2',
  },
  {
    name: 'a statement of several lines',
    code: 'print(1,  # step 1 )\n  2)  # step 2\nprint(3)  # step 3',
    expected: 'PRINT 1 2, STEP 3, PRINT 3',
  },
  {
    name: 'loop headers of several lines',
    code: 'for x in [1,  # one\n  2]:\n  while x and \\\n      x > 1:\n    x -= 1\n  print(x)',
    expected: 'PRINT 1, PRINT 1',
  },
  {
    name: 'a marker on a line of its own',
    code: 'if 1:\n    # step 1\n    print("a")',
    expected: 'PRINT a',
  },
  {
    name: 'tabs, CRLF and non-ASCII text',
    code: 'if "ü":  # step 1\r\n\tprint("ö")  # step 2\r\nelse:  # step 3\r\n\tpass\r\n',
    expected: 'STEP 1, STEP 2, PRINT ö',
  },
  {
    name: 'break, continue and return',
    code: 'def f():\n  for x in 1, 2, 3:\n    if x < 2: continue\n    break  # step 1\n  return x  # step 2\nprint(f())',
    expected: 'STEP 1, STEP 2, PRINT 2',
  },
])('keeps the meaning of $name', ({ code, expected }) => {
  expect(runOnFirmware(code).reports.join(', ')).toBe(`${expected}, DONE`);
});

it.each([
  {
    name: 'a copied statement',
    code: 'x = 1  # step 1\nx = 2  # step 2\nx = 3  # step 2',
    expected: 'STEP 1, LINE 2, STEP 2, LINE 3, STEP 2',
  },
  {
    name: 'copied loop headers',
    code: 'for x in [1]: pass  # step 1\nwhile 0: pass  # step 1',
    expected: 'LINE 1, STEP 1, LOOP 1 1, LINE 2, STEP 1',
  },
  {
    name: 'a statement with a commented-out copy',
    code: '# x = 1  # step 1\nx = 2  # step 1',
    expected: 'LINE 2, STEP 1',
  },
])('reports the line of $name', ({ code, expected }) => {
  expect(runOnFirmware(code).reports.join(', ')).toBe(`${expected}, DONE`);
});

it('recognizes the same markers as the app', () => {
  const spaces = fc.constantFrom('', ' ', '  ', '\t');
  const commentArbitrary = fc.tuple(
    fc.constantFrom('#', '# note #', '# note'),
    spaces,
    fc.constantFrom('step', 'Step'),
    spaces,
    fc.constantFrom('', '7', '007', '200', '7a'),
    spaces,
  );

  fc.assert(
    fc.property(commentArbitrary, (parts) => {
      const line = `pass  ${parts.join('')}`;

      expect(runOnFirmware(line).steps[0] ?? null).toBe(parseStepMarker(line));
    }),
    { numRuns: 200 },
  );
});
