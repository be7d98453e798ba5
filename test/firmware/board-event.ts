/** In centimeters from the start. The car starts facing +y, and +x is on its right. */
export interface Pose {
  x: number;
  y: number;
  /** Degrees clockwise from +y, from 0 to below 360. */
  heading: number;
}

/** An axis-aligned rectangle in the coordinates of `Pose`. Only the distance sensor sees it. */
export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** An output is logged only when its value changes. */
export type BoardEvent = { timeMs: number } & (
  | { type: 'motors'; value: [left: number, right: number] }
  | { type: 'lights'; value: [red: number, green: number, blue: number] }
  | { type: 'buzzer'; value: number }
  | { type: 'report'; value: string }
  | { type: 'notification'; value: number[] }
  | { type: 'reset'; value: 'requested' | 'watchdog' }
);

/** Returns the `[timeMs, value]` of each event of `type`. */
export function getTimeline(events: readonly BoardEvent[], type: BoardEvent['type']) {
  return events.filter((event) => event.type === type).map(({ timeMs, value }) => [timeMs, value]);
}
