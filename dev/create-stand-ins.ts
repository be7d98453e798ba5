import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import { createFakeCamera, type FakeCamera } from './camera/fake-camera';
import { createFakeNfc, type FakeNfc } from './nfc/fake-nfc';
import { createFakePrinter, type FakePrinter } from './printer/fake-printer';
import { createFakeRobotLink, type FakeRobotLink } from './robot/fake-robot-link';
import { createFakeSpeech, type FakeSpeech } from './speech/fake-speech';
import { createFakeStorage, type FakeStorage } from './storage/fake-storage';
import { createFakeSystem, type FakeSystem } from './system/fake-system';

export interface StandIns {
  storage: FakeStorage;
  robotLink: FakeRobotLink;
  camera: FakeCamera;
  nfc: FakeNfc;
  speech: FakeSpeech;
  printer: FakePrinter;
  system: FakeSystem;
}

export function createStandIns(backingStorage: KeyValueStorage): StandIns {
  return {
    storage: createFakeStorage(backingStorage),
    robotLink: createFakeRobotLink(),
    camera: createFakeCamera(),
    nfc: createFakeNfc(),
    speech: createFakeSpeech(),
    printer: createFakePrinter(),
    system: createFakeSystem(),
  };
}
