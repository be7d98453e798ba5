import '@expo/metro-runtime';
import './complete-text-input-state';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { createAsyncStorage } from '@/adapters/async-storage';
import { createDeviceFeedback } from '@/adapters/feedback';
import { createDeviceSystem } from '@/adapters/system';
import type { Services } from '@/lib/services';
import { App } from '../App';
import { createStandIns } from './create-stand-ins';
import { applyControls } from './launch-options';
import { ControlPanel } from './panel/control-panel';

const { isPanelHidden = false, controls } = globalThis.launchOptions ?? {};
const standIns = createStandIns(createAsyncStorage());
standIns.camera.controls.setState({ isTrayVisible: !isPanelHidden });
applyControls(standIns, controls);
globalThis.standIns = standIns;

// The stand-in follows the real app state, so that pending edits are saved on leaving the app.
createDeviceSystem().subscribeToAppActivity((activity) =>
  standIns.system.controls.setState({ activity }),
);

const services: Services = { ...standIns, feedback: createDeviceFeedback() };

registerRootComponent(() => (
  <View style={{ flex: 1 }}>
    <App services={services} />
    {!isPanelHidden && <ControlPanel standIns={standIns} />}
  </View>
));
