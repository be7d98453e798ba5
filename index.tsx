import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createAsyncStorage } from '@/adapters/async-storage';
import { createBleRobotLink } from '@/adapters/ble-robot-link';
import { createDeviceCamera } from '@/adapters/device-camera';
import { createDeviceFeedback } from '@/adapters/feedback';
import { createDeviceNfc } from '@/adapters/nfc';
import { createDevicePrinter } from '@/adapters/printer';
import { createDeviceSpeech } from '@/adapters/speech';
import { createDeviceSystem } from '@/adapters/system';
import type { Services } from '@/lib/services';
import { App } from './App';

const services: Services = {
  storage: createAsyncStorage(),
  robotLink: createBleRobotLink(),
  camera: createDeviceCamera(),
  nfc: createDeviceNfc(),
  speech: createDeviceSpeech(),
  feedback: createDeviceFeedback(),
  printer: createDevicePrinter(),
  system: createDeviceSystem(),
};

registerRootComponent(() => <App services={services} />);
