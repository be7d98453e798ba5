import { REMEMBERED_CAR } from '@/test/robot/fake-cars';
import { advanceTime, launchRobotStores } from '@/test/robot/robot-fixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startScan(controls = {}) {
  const fixture = await launchRobotStores(controls);
  await fixture.robot.getState().startScan();
  await advanceTime(200);
  const sendAdvertisement = (fields) =>
    fixture.link.sendAdvertisement({
      deviceId: 'a',
      localName: null,
      cachedName: null,
      rssi: -50,
      ...fields,
    });
  const getNames = () => fixture.robot.getState().nearbyRobots.map(({ name }) => name);
  return { ...fixture, sendAdvertisement, getNames };
}

function returnFromSettings(system) {
  system.controls.setState({ activity: 'background' });
  system.controls.setState({ activity: 'active' });
  return advanceTime(200);
}

it('ends the scan when the app enters the background', async () => {
  const { robot, system } = await startScan();

  system.controls.setState({ activity: 'background' });

  expect(robot.getState().scanPhase).toBe('finished');
});

it('scans for 10 s', async () => {
  const { robot } = await startScan();

  await advanceTime(9799);
  expect(robot.getState().scanPhase).toBe('scanning');
  await advanceTime(1);
  expect(robot.getState().scanPhase).toBe('finished');
});

it('starts one scan, with no error, when the adapter turns on after 500 ms', async () => {
  const { robot, link, log } = await startScan({ adapterState: 'pending' });
  await advanceTime(300);

  link.controls.setState({ adapterState: 'on' });
  await advanceTime(200);

  expect(log.scanStartTimes).toHaveLength(1);
  expect(robot.getState().scanPhase).toBe('scanning');
});

it('delays the sixth scan start within 30 s', async () => {
  const { robot, log } = await launchRobotStores();

  for (let visitNumber = 1; visitNumber <= 6; visitNumber++) {
    robot.getState().stopScan();
    await robot.getState().startScan();
    await advanceTime(3000);
  }
  await advanceTime(20_000);

  expect(log.scanStartTimes).toHaveLength(6);
  expect(log.scanStartTimes[5] - log.scanStartTimes[0]).toBeGreaterThanOrEqual(30_000);
});

it('starts no scan if it was stopped while the permission prompt was open', async () => {
  const { robot, log } = await launchRobotStores();

  void robot.getState().startScan();
  robot.getState().stopScan();
  await advanceTime(1000);

  expect(log.scanStartTimes).toEqual([]);
});

it('keeps one row with the new name when later advertisements omit it', async () => {
  const { sendAdvertisement, getNames } = await startScan({ carCount: 0 });

  sendAdvertisement({ cachedName: 'Old name', localName: 'Trundle 0001' });
  sendAdvertisement({});
  sendAdvertisement({ cachedName: 'Old name' });
  await advanceTime(1000);

  expect(getNames()).toEqual(['Trundle 0001']);
});

it('lists a robot that advertises no name', async () => {
  const { sendAdvertisement, getNames } = await startScan({ carCount: 0 });

  sendAdvertisement({});

  expect(getNames()).toEqual(['Trundle robot']);
});

it('lists seven cars under different names', async () => {
  const { getNames } = await startScan({ carCount: 7 });

  expect(new Set(getNames()).size).toBe(7);
});

it('keeps the row order when signal strengths change', async () => {
  const { robot, sendAdvertisement } = await startScan({ carCount: 0 });
  sendAdvertisement({ deviceId: 'a', rssi: -40 });
  sendAdvertisement({ deviceId: 'b', rssi: -90 });

  sendAdvertisement({ deviceId: 'b', rssi: -40 });
  sendAdvertisement({ deviceId: 'a', rssi: -90 });
  await advanceTime(1000);

  expect(robot.getState().nearbyRobots).toMatchObject([
    { deviceId: 'a', signalStrength: 'weak' },
    { deviceId: 'b', signalStrength: 'strong' },
  ]);
});

it('does not update the list for each repeated advertisement', async () => {
  const { robot, sendAdvertisement } = await startScan({ carCount: 0 });
  sendAdvertisement({});
  const listener = jest.fn();
  robot.subscribe(listener);

  for (let rssi = -90; rssi < -40; rssi++) sendAdvertisement({ rssi });

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['unauthorized', { permission: 'denied' }, { permission: 'granted' }],
  ['location-off', { isLocationOn: false }, { isLocationOn: true }],
])('leaves %s when the user returns from Settings', async (scanPhase, blocked, allowed) => {
  const { robot, link, system, getNames } = await startScan(blocked);
  expect(robot.getState().scanPhase).toBe(scanPhase);

  link.controls.setState(allowed);
  await returnFromSettings(system);

  expect(getNames()).toEqual([REMEMBERED_CAR.name]);
});

it('does not prompt again when the refused permission prompt closes', async () => {
  const { system, log } = await startScan({ permission: 'denied' });

  await returnFromSettings(system);

  expect(log.promptingCallCount).toBe(1);
});
