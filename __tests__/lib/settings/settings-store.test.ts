import {
  createSeededStorage,
  startDataStores,
  waitForAutosave,
} from '@/test/storage/start-data-stores';

jest.useFakeTimers();

const robot = { deviceId: 'A1', name: 'Trundle 7F3A', lastConnectedAt: '2027-01-04T09:00:00.000Z' };

async function getSettingsAfterRestart(storage, changeSettings) {
  changeSettings((await startDataStores(storage)).getSettings());
  await waitForAutosave();
  return (await startDataStores(storage)).getSettings();
}

test('a changed setting survives a restart', async () => {
  const settings = await getSettingsAfterRestart(createSeededStorage(), ({ updateSettings }) =>
    updateSettings({ hapticsOn: false }),
  );

  expect(settings).toMatchObject({ soundOn: true, hapticsOn: false });
});

test('a remembered robot survives a restart', async () => {
  const settings = await getSettingsAfterRestart(createSeededStorage(), ({ rememberRobot }) =>
    rememberRobot(robot),
  );

  expect(settings.robot).toEqual(robot);
});

test('a forgotten robot stays forgotten', async () => {
  const storage = createSeededStorage({ robot });
  const settings = await getSettingsAfterRestart(storage, ({ forgetRobot }) => forgetRobot());

  expect(settings.robot).toBeNull();
});

test('corrupt settings give the defaults and keep the robot', async () => {
  const app = await startDataStores(createSeededStorage({ robot }, { settings: '{"vers' }));

  expect(app.getSettings()).toMatchObject({ soundOn: true, hapticsOn: true, robot });
});
