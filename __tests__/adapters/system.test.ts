import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import { createDeviceSystem } from '@/adapters/system';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

describe('the system adapter', () => {
  it('releases the keep-awake tag that it took', async () => {
    const system = createDeviceSystem();

    await system.setKeepAwake(true);
    await system.setKeepAwake(false);

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('trundle');
    expect(deactivateKeepAwake).toHaveBeenCalledWith('trundle');
  });

  it.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])('opens the %s page of Settings on Android', async (page, expectedAction) => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    await createDeviceSystem().openSettings(page);
    platform.restore();

    expect(Linking.sendIntent).toHaveBeenLastCalledWith(expectedAction);
  });

  it("opens the app's page of Settings on iOS, whichever page is requested", async () => {
    await createDeviceSystem().openSettings('bluetooth');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['active', 'active'],
    ['background', 'background'],
    ['unknown', 'inactive'],
  ])('reports the app state %s as %s', (status, expectedActivity) => {
    const listener = jest.fn();
    createDeviceSystem().subscribeToAppActivity(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange(status);

    expect(listener).toHaveBeenCalledWith(expectedActivity);
  });
});
