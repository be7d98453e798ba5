import { FAKE_CARS } from '../../dev/robot/fake-robot-controls';

export const [FIRST_CAR, SECOND_CAR] = FAKE_CARS.map(({ deviceId, name }) => ({ deviceId, name }));

/** Seeding storage with this robot makes the app connect at launch. */
export const REMEMBERED_CAR = { ...FIRST_CAR, lastConnectedAt: '2027-01-04T09:00:00.000Z' };

/** Long enough to connect, complete the handshake and identify at the fake's default latency. */
export const CONNECT_DURATION_MS = 300;
