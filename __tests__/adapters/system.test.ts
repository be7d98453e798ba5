import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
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
