import { createTestDriveStore, MAX_BOX_COUNT } from '@/lib/simulator/test-drive-store';
import { MAX_AREA_CELL_COUNT, START_AREA } from '@/lib/simulator/viewport';
import { buildBlocks } from '@/test/block-builders';

const TICK_MS = 50;
const BOX = { column: 0, row: 2 };

function createDrive(specs) {
  const store = createTestDriveStore(buildBlocks(['start', ...specs, 'end']));
  function tickFor(durationMs) {
    for (let timeMs = 0; timeMs < durationMs; timeMs += TICK_MS)
      store.getState().advanceClock(TICK_MS);
    return store.getState();
  }
  return { ...store.getState(), getState: store.getState, tickFor };
}

describe('playback', () => {
  test('4x covers four times the distance', () => {
    const drive = createDrive([['forward', { distance: 200 }]]);
    drive.setPlaybackRate(4);
    drive.playDrive();
    expect(drive.tickFor(1000).pose.y).toBeCloseTo(15 * 3.95);
  });

  test('a paused car does not move', () => {
    const drive = createDrive(['forward']);
    drive.playDrive();
    const { pose } = drive.tickFor(500);
    drive.pauseDrive();
    expect(drive.tickFor(500).pose).toBe(pose);
  });

  test('a stall of the app does not make the car jump', () => {
    const drive = createDrive([['forward', { distance: 200 }]]);
    drive.playDrive();
    drive.advanceClock(60_000);
    expect(drive.getState().pose.y).toBeLessThan(2);
  });

  test('each step runs one whole block and leaves it highlighted', () => {
    const drive = createDrive(['forward', 'turn_right']);
    drive.playStep();
    expect(drive.tickFor(5000)).toMatchObject({ phase: 'paused', activeBlock: { position: 1 } });
    drive.playStep();
    expect(drive.tickFor(5000)).toMatchObject({
      activeBlock: { position: 2 },
      pose: { y: expect.closeTo(20), heading: 0 },
    });
  });

  test('a step after a pause finishes the interrupted block', () => {
    const drive = createDrive(['forward', 'turn_right']);
    drive.playDrive();
    drive.tickFor(500);
    drive.pauseDrive();
    drive.playStep();
    expect(drive.tickFor(5000)).toMatchObject({
      activeBlock: { position: 2 },
      pose: { y: expect.closeTo(20) },
    });
  });

  test('playing after the end starts again', () => {
    const drive = createDrive(['forward']);
    drive.playDrive();
    drive.tickFor(5000);
    drive.playDrive();
    expect(drive.tickFor(5000)).toMatchObject({ phase: 'done', pose: { y: expect.closeTo(20) } });
  });

  test('a restart clears the trail and keeps the boxes', () => {
    const drive = createDrive(['forward']);
    drive.toggleBox(BOX);
    drive.playDrive();
    drive.tickFor(5000);
    drive.restartDrive();
    expect(drive.getState()).toMatchObject({ phase: 'ready', trail: [], boxes: [BOX] });
  });

  test('new blocks replace a drive in progress', () => {
    const drive = createDrive(['forward']);
    drive.playDrive();
    drive.tickFor(500);
    drive.loadBlocks(buildBlocks(['start', 'backward', 'end']));
    drive.playDrive();
    expect(drive.tickFor(5000).pose.y).toBeCloseTo(-20);
  });
});

describe('boxes', () => {
  test('a collision during Wait names the Go block that moves the car', () => {
    const drive = createDrive(['go', ['wait', { durationSeconds: 5 }]]);
    drive.toggleBox(BOX);
    drive.playDrive();
    expect(drive.tickFor(5000)).toMatchObject({ phase: 'collided', movingBlock: { cardId: 'go' } });
  });

  test('the sensor range is that of the latest sensor block', () => {
    const drive = createDrive(['patrol', ['if_clear', { distance: 40 }], 'end', 'forward']);
    drive.playDrive();
    expect(drive.tickFor(100).sensorRangeCm).toBe(15);
    expect(drive.tickFor(500).sensorRangeCm).toBe(40);
  });

  test('a box cannot be put on the car', () => {
    const drive = createDrive([['forward', { distance: 30 }]]);
    drive.playDrive();
    drive.tickFor(5000);
    expect(drive.toggleBox(BOX)).toBe('occupied');
  });

  test('a box cannot be put on the start square after the car has left it', () => {
    const drive = createDrive(['forward']);
    drive.playDrive();
    drive.tickFor(5000);
    expect(drive.toggleBox({ column: 0, row: 0 })).toBe('occupied');
  });

  test('the box after the limit is refused', () => {
    const drive = createDrive([]);
    for (let row = 1; row <= MAX_BOX_COUNT; row++) drive.toggleBox({ column: 1, row });
    expect(drive.toggleBox(BOX)).toBe('box-limit');
  });
});

describe('remote control', () => {
  test('is ignored before the End block', () => {
    const drive = createDrive(['rc_mode', 'wait']);
    drive.playDrive();
    drive.tickFor(200);
    drive.driveRemotely(100, 100);
    expect(drive.tickFor(200).pose.y).toBe(0);
  });

  test('drives at normal speed when the playback rate is 4', () => {
    const drive = createDrive(['tank_mode']);
    drive.setPlaybackRate(4);
    drive.playDrive();
    expect(drive.tickFor(200).remoteMode).toBe('tank');
    drive.driveRemotely(100, 100);
    expect(drive.tickFor(1000).pose.y).toBeCloseTo(30);
  });
});

describe('visible area', () => {
  test('grows to hold the whole path', () => {
    const drive = createDrive([['forward', { distance: 150 }]]);
    drive.playDrive();
    expect(drive.tickFor(20_000).area).toEqual({ ...START_AREA, maxRow: 11 });
  });

  test('follows the car once it has reached its size limit', () => {
    const drive = createDrive(['go', 'repeat_forever', 'end']);
    drive.playDrive();
    const { area } = drive.tickFor(100_000);
    expect(area).toMatchObject({ minRow: 102 - MAX_AREA_CELL_COUNT, maxRow: 101 });
  });

  test('holds the boxes after a restart', () => {
    const drive = createDrive([]);
    drive.toggleBox({ column: -6, row: 0 });
    drive.restartDrive();
    expect(drive.getState().area).toEqual({ ...START_AREA, minColumn: -7 });
  });
});
