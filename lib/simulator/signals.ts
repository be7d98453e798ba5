// The counterpart of firmware/signals.py.
import type { Car, Routine, Tone } from './car';
import { waitUs } from './drivetrain';

const BLINK_PHASE_US = 250_000;
const TONE_GAP_US = 50_000;
const TONE_DURATION_US: Record<Tone, number> = { horn: 600_000, beep: 200_000 };

function* invertLights(car: Car, durationUs: number): Routine {
  car.areLightsOn = !car.areLightsOn;
  yield* waitUs(car, durationUs);
  car.areLightsOn = !car.areLightsOn;
}

export function* blinkLights(car: Car, blinkCount: number): Routine {
  for (let blinkIndex = 0; blinkIndex < blinkCount; blinkIndex++) {
    yield* invertLights(car, BLINK_PHASE_US);
    yield* waitUs(car, BLINK_PHASE_US);
  }
}

export function* playTone(car: Car, tone: Tone): Routine {
  if (car.modeCardId === 'quiet_mode') {
    yield* invertLights(car, TONE_DURATION_US[tone]);
  } else {
    yield { type: 'tone', tone };
    yield* waitUs(car, TONE_DURATION_US[tone]);
  }
  yield* waitUs(car, TONE_GAP_US);
}
