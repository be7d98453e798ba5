import fc from 'fast-check';
import { getTimeline } from '@/test/firmware/board-event';
import { runOnFirmware } from '@/test/firmware/run-on-firmware';

function getReports(...lines) {
  return runOnFirmware(lines.join('\n')).reports;
}

function buildNestedIfs(depth) {
  const headers = Array.from({ length: depth }, (_, index) => `${' '.repeat(index)}if True:`);
  return [...headers, `${' '.repeat(depth)}pass`];
}

describe('errors', () => {
  it.each([
    ['a syntax error', ['x = 1  # step 1', 'if x  # step 2', '    pass'], 'ERR 2 SyntaxError'],
    ['bad indentation', ['x = 1', '  y = 2  # step 2'], 'ERR 2 IndentationError'],
    ['a bad unindent', ['if 1:', '    x = 1', '', '   y = 2'], 'ERR 4 IndentationError'],
    ['an unclosed bracket', ['x = 1', 'print(x  # step 2', '', 'y = 2'], 'ERR 2 SyntaxError'],
    ['an unclosed bracket at the end', ['x = 1', 'print(x'], 'ERR 2 SyntaxError'],
    ['an unclosed string', ['x = 1', 'print("a)', 'y = 2'], 'ERR 2 SyntaxError'],
    ['curly quotes', ['x = 1', 'print(“a b”)'], 'ERR 2 SyntaxError'],
    ['a misspelled function', ['import car', '', 'car.fly()  # step 1'], 'ERR 3 AttributeError'],
    ['an error in a function', ['def f():', '    1 / 0', '', 'f()'], 'ERR 2 ZeroDivisionError'],
    ['an error in an `if`', ['x = 1', 'if y > 1:  # step 2', '    pass'], 'ERR 2 NameError'],
    ['a bad iterable', ['x = 1', 'for y in x:  # step 2', '    x = 2'], 'ERR 2 TypeError'],
    ['an error in a `while`', ['x = 1', 'while y > 1:', '    x = 2', '    x = 3'], 'ERR 2 Name'],
    ['a later error in a `while`', ['x = 1', 'while 1 / x:', '    x -= 1'], 'ERR 2 ZeroDivision'],
    ['an error in a `while` body', ['while True:', '    x = 1', '    y()'], 'ERR 3 NameError'],
    ['an error after CRLF', ['x = 1\r', 'y = 2  # step 2\r', 'z()\r', ''], 'ERR 3 NameError'],
    ['endless recursion', ['def f():', '    f()', 'f()'], 'ERR 2 RuntimeError'],
    ['a lack of memory', ['x = 1', 'x = bytearray(10 ** 9)'], 'ERR 2 MemoryError'],
    ['`input`', ['x = 1', 'name = input("Name? ")'], 'ERR 2 OSError: input() is not available'],
    ['a bad sleep', ['import time', 'time.sleep("1")'], 'ERR 2 ValueError: seconds must be'],
    ['KeyboardInterrupt', ['raise KeyboardInterrupt'], 'ERR 1 KeyboardInterrupt'],
    ['21 levels of indentation', buildNestedIfs(21), 'ERR 22 NestingError'],
    ['21 levels of brackets', ['', `x = ${'('.repeat(21)}1${')'.repeat(21)}`], 'ERR 2 Nesting'],
  ])('reports the line of %s', (_, lines, expectedPrefix) => {
    const lastReport = getReports(...lines).at(-1);

    expect(lastReport.slice(0, expectedPrefix.length)).toBe(expectedPrefix);
  });

  it("uses the program's own description of its exception", () => {
    expect(
      getReports(
        'text = "flat"',
        'class Tire(Exception):',
        '  def __str__(self): return text',
        'raise Tire',
      ),
    ).toEqual(['ERR 4 Tire: flat']);
  });

  it('accepts 20 levels of indentation', () => {
    expect(getReports(...buildNestedIfs(20))).toEqual(['DONE']);
  });

  it('runs no line of a program that has a syntax error', () => {
    expect(getReports('print("first")', 'if')).toEqual(['ERR 2 SyntaxError: invalid syntax']);
  });

  it('sends a long message as one line of 120 bytes', () => {
    expect(getReports('raise ValueError("a\\n" * 100)')).toEqual([
      `ERR 1 ValueError: ${'a '.repeat(54)}`,
    ]);
  });

  it('ends with DONE or an error within the text, for any text', () => {
    const tokens = fc.constantFrom(
      ...['if', 'else', 'for', 'in', 'x', '1', ':', '=', ';', '(', ')', '"', "'''", '\\', 'é'],
      ...['\n', '\n    ', '\t', ' ', ' ', '\r', '# step 1'],
    );

    fc.assert(
      fc.property(fc.string({ unit: tokens, maxLength: 14 }), (code) => {
        const lastReport = getReports(code).at(-1);
        const [, line] = /^ERR (\d+) /.exec(lastReport) ?? [];

        expect(lastReport).toMatch(/^(DONE$|ERR [1-9])/);
        expect(Number(line ?? 1)).toBeLessThanOrEqual(code.split(/[\r\n]/).length + 1);
      }),
      { numRuns: 300 },
    );
  });
});

describe('arguments', () => {
  it.each([
    ['drive_forward(201)', 'distance must be a number from 1 to 200, got 201'],
    ['drive_backward(-5)', 'distance must be a number from 1 to 200, got -5'],
    ['drive_forward("20")', "distance must be a number from 1 to 200, got '20'"],
    ['turn_left(0)', 'angle must be a number from 1 to 360, got 0'],
    ['turn_right(float("nan"))', 'angle must be a number from 1 to 360, got nan'],
    ['drive_arc("up", 20, 90)', "direction must be one of left, right, got 'up'"],
    ['drive_arc("left", 0, 90)', 'radius must be a number from 1 to 200, got 0'],
    ['spin_full_turns(1.5)', 'turn_count must be an integer from 1 to 20, got 1.5'],
    ['blink_lights(21)', 'blink_count must be an integer from 1 to 20, got 21'],
    ['set_speed(0)', 'speed must be a number from 1 to 100, got 0'],
    ['wait_seconds(31)', 'seconds must be a number from 0.1 to 30, got 31'],
    ['detect_obstacle(None)', 'distance must be a number from 1 to 200, got None'],
    ['set_mode(1)', 'mode must be one of careful, dash, grid, patrol, quiet, rc, tank, got 1'],
  ])('refuses %s before anything moves', (call, message) => {
    const { events } = runOnFirmware(`import car\ncar.${call}`);

    expect(events).toEqual([{ timeMs: 0, type: 'report', value: `ERR 2 ValueError: ${message}` }]);
  });

  it('ignores case and spaces in an option', () => {
    const { events } = runOnFirmware('import car\ncar.set_light_color(" Red ")');

    expect(getTimeline(events, 'lights')).toEqual([[0, [255, 0, 0]]]);
  });
});

describe('print', () => {
  it('joins values and lines as Python does', () => {
    expect(
      getReports('print(1, "a", sep="-")', 'print("b", end="")', 'print("c\\nd")', 'print()'),
    ).toEqual(['PRINT 1-a', 'PRINT bc', 'PRINT d', 'PRINT ', 'DONE']);
  });

  it('sends an unfinished line before the error that follows it', () => {
    expect(getReports('print("a", end="")', 'raise ValueError')).toEqual([
      'PRINT a',
      'ERR 2 ValueError',
    ]);
  });

  it('cuts a line to 120 bytes at a character boundary', () => {
    expect(getReports('print("a" + "🚗" * 50)')[0]).toBe(`PRINT a${'🚗'.repeat(29)}`);
  });

  it('sends one line every 50 ms', () => {
    const { events } = runOnFirmware('while True: print("a")', { stopAtMs: 120 });

    expect(events.map(({ timeMs }) => timeMs)).toEqual([0, 50, 100]);
  });
});

describe('the car module', () => {
  it('supports `from car import *`', () => {
    expect(getReports('from car import *', 'play_beep()')).toEqual(['DONE']);
  });

  it('is unaffected by an assignment in an earlier program', () => {
    getReports('import car', 'car.set_speed = 80');

    expect(getReports('import car', 'car.set_speed(80)')).toEqual(['DONE']);
  });
});

describe('the time module', () => {
  it.each([
    'import time\ntime.sleep(1.5)',
    'import utime\nutime.sleep_ms(1500)',
    'from time import sleep\nsleep(1.5)',
    'from time import *\nsleep(1.5)',
  ])('waits on the board for %j', (code) => {
    expect(runOnFirmware(code).durationMs).toBe(1500);
  });

  it("keeps MicroPython's other functions", () => {
    expect(getReports('import time', 'print(time.ticks_diff(5, 3))')).toEqual(['PRINT 2', 'DONE']);
  });

  it('is unaffected by an assignment in an earlier program', () => {
    getReports('import time', 'time.sleep = 1');

    expect(getReports('import time', 'time.sleep(1)')).toEqual(['DONE']);
  });
});
