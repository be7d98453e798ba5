import type { FeedbackService } from './feedback/feedback-service';
import type { NfcService } from './nfc/nfc-service';
import type { PrinterService } from './printing/printer-service';
import type { RobotLink } from './robot/robot-link';
import type { CameraService } from './scanning/camera-service';
import type { SpeechService } from './speech/speech-service';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { SystemService } from './system/system-service';

/** Everything outside the app. An entry point creates these and hands them to `App`. */
export interface Services {
  storage: KeyValueStorage;
  robotLink: RobotLink;
  camera: CameraService;
  nfc: NfcService;
  speech: SpeechService;
  feedback: FeedbackService;
  printer: PrinterService;
  system: SystemService;
}
