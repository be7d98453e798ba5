// The counterpart of firmware/car.py.
import { DIRECTIONS, type LightColor } from '../cards/card-def';
import { getCard } from '../cards/deck';
import type { ParamValues } from '../cards/params';
import type { RemoteMode } from '../robot/parse-report';
import type { Car, Routine } from './car';
import * as drivetrain from './drivetrain';
import { CELL_SIZE_CM } from './grid';
import { blinkLights, playTone } from './signals';

const QUARTER_TURN = 90;
const SPEED_BY_MODE: Record<string, number> = { dash: 100, careful_mode: 30 };
const REMOTE_MODE_BY_CARD_ID: Record<string, RemoteMode> = { rc_mode: 'rc', tank_mode: 'tank' };

/** In Grid Mode, rounds `value` half up to a multiple of `unit`, and to at least one. */
function snapToGrid(car: Car, value: number, unit: number): number {
  return car.modeCardId === 'grid_mode' ? Math.max(1, Math.round(value / unit)) * unit : value;
}

function setMode(car: Car, cardId: string): void {
  car.modeCardId = cardId;
  drivetrain.setSpeed(car, SPEED_BY_MODE[cardId] ?? car.speed);
}

function* endProgram(car: Car): Routine {
  drivetrain.stopDriving(car);
  const mode = car.modeCardId && REMOTE_MODE_BY_CARD_ID[car.modeCardId];
  if (!mode) return;
  yield { type: 'remote', mode };
  yield { type: 'sleep', durationUs: Infinity };
}

function* runMovement(car: Car, cardId: string, params: ParamValues): Routine {
  const distance = snapToGrid(car, Number(params.distance), CELL_SIZE_CM);
  const turnAngle = snapToGrid(car, Number(params.angle), QUARTER_TURN);
  switch (cardId) {
    case 'forward':
      return yield* drivetrain.driveForward(car, distance);
    case 'backward':
      return yield* drivetrain.driveBackward(car, distance);
    case 'turn_left':
      return yield* drivetrain.turnBy(car, -turnAngle);
    case 'turn_right':
      return yield* drivetrain.turnBy(car, turnAngle);
    case 'arc': {
      const sign = params.direction === 'right' ? 1 : -1;
      return yield* drivetrain.driveArc(car, Number(params.radius), sign * Number(params.angle));
    }
    case 'set_direction': {
      const quarterTurnCount = DIRECTIONS.findIndex((direction) => direction === params.direction);
      return yield* drivetrain.turnTo(car, quarterTurnCount * QUARTER_TURN);
    }
    case 'spin':
      return yield* drivetrain.turnBy(car, 360 * Number(params.turnCount));
    case 'brake':
      return drivetrain.stopDriving(car);
  }
}

function* runAction(car: Car, cardId: string, params: ParamValues): Routine {
  switch (cardId) {
    case 'lights':
    case 'lights_off':
      car.areLightsOn = cardId === 'lights';
      return;
    case 'light_color':
      car.lightColor = params.color as LightColor;
      car.areLightsOn = true;
      return;
    case 'blink':
      return yield* blinkLights(car, Number(params.blinkCount));
    case 'horn':
    case 'beep':
      return yield* playTone(car, cardId);
    case 'speed_control':
      return drivetrain.setSpeed(car, Number(params.speed));
  }
}

/** Start has no case, because a new `Car` is already in the state that Start sets. */
function* runControl(car: Car, cardId: string, params: ParamValues): Routine {
  switch (cardId) {
    case 'go':
      return drivetrain.startDriving(car);
    case 'wait':
      return yield* drivetrain.waitUs(car, drivetrain.convertToUs(Number(params.durationSeconds)));
    case 'wait_until_clear':
      return yield* drivetrain.waitUntilClear(car, Number(params.distance));
    case 'end':
      return yield* endProgram(car);
  }
}

/** Runs a card that opens no body. `params` must be clamped. */
export function* runStatement(car: Car, cardId: string, params: ParamValues): Routine {
  switch (getCard(cardId).category) {
    case 'control':
      return yield* runControl(car, cardId, params);
    case 'movement':
      return yield* runMovement(car, cardId, params);
    case 'action':
      return yield* runAction(car, cardId, params);
    case 'mode':
      return setMode(car, cardId);
  }
}
