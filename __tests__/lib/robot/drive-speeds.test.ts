import fc from 'fast-check';
import { clampToUnitCircle, getJoystickSpeeds, getLeverSpeed } from '@/lib/robot/drive-speeds';

it.each([
  ['up', { x: 0, y: 1 }, [100, 100]],
  ['half down', { x: 0, y: -0.5 }, [-50, -50]],
  ['right', { x: 1, y: 0 }, [60, -60]],
  ['up and left', { x: -0.5, y: 0.5 }, [20, 80]],
  ['inside the dead zone', { x: 0.05, y: 0.1 }, [0, 0]],
])('converts a joystick that is %s', (_, deflection, expectedSpeeds) => {
  expect(getJoystickSpeeds(deflection)).toEqual(expectedSpeeds);
});

it('keeps both speeds within 100 wherever the finger is', () => {
  const coordinate = fc.double({ min: -20, max: 20, noNaN: true });
  fc.assert(
    fc.property(coordinate, coordinate, (x, y) => {
      const speeds = getJoystickSpeeds(clampToUnitCircle({ x, y }));

      expect(Math.max(...speeds.map(Math.abs))).toBeLessThanOrEqual(100);
    }),
  );
});

it('gives a lever inside the dead zone speed 0', () => {
  expect(getLeverSpeed({ x: 0, y: -0.1 })).toBe(0);
});
