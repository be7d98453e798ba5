import type { LucideIconData } from '@lucide/icons';
import arrowBigDown from '@lucide/icons/icons/arrow-big-down';
import arrowBigUp from '@lucide/icons/icons/arrow-big-up';
import arrowDownToLine from '@lucide/icons/icons/arrow-down-to-line';
import bell from '@lucide/icons/icons/bell';
import brickWall from '@lucide/icons/icons/brick-wall';
import chevronsUp from '@lucide/icons/icons/chevrons-up';
import compass from '@lucide/icons/icons/compass';
import cornerUpLeft from '@lucide/icons/icons/corner-up-left';
import cornerUpRight from '@lucide/icons/icons/corner-up-right';
import eye from '@lucide/icons/icons/eye';
import flag from '@lucide/icons/icons/flag';
import gamepad2 from '@lucide/icons/icons/gamepad-2';
import gauge from '@lucide/icons/icons/gauge';
import grid3x3 from '@lucide/icons/icons/grid-3x3';
import hand from '@lucide/icons/icons/hand';
import hourglass from '@lucide/icons/icons/hourglass';
import infinity from '@lucide/icons/icons/infinity';
import lightbulb from '@lucide/icons/icons/lightbulb';
import lightbulbOff from '@lucide/icons/icons/lightbulb-off';
import megaphone from '@lucide/icons/icons/megaphone';
import palette from '@lucide/icons/icons/palette';
import redo from '@lucide/icons/icons/redo';
import repeat from '@lucide/icons/icons/repeat';
import repeat2 from '@lucide/icons/icons/repeat-2';
import rotateCw from '@lucide/icons/icons/rotate-cw';
import shield from '@lucide/icons/icons/shield';
import slidersVertical from '@lucide/icons/icons/sliders-vertical';
import sparkles from '@lucide/icons/icons/sparkles';
import split from '@lucide/icons/icons/split';
import trafficCone from '@lucide/icons/icons/traffic-cone';
import turtle from '@lucide/icons/icons/turtle';
import volumeX from '@lucide/icons/icons/volume-x';
import zap from '@lucide/icons/icons/zap';

// Icon data instead of components, so that blocks and printed cards draw the same shapes.
const ICON_BY_CARD_ID: Record<string, LucideIconData> = {
  start: flag,
  go: chevronsUp,
  end: arrowDownToLine,
  repeat: repeat,
  repeat_forever: infinity,
  repeat_until_obstacle: repeat2,
  wait: hourglass,
  wait_until_clear: trafficCone,
  if_obstacle: brickWall,
  if_clear: eye,
  else: split,
  forward: arrowBigUp,
  backward: arrowBigDown,
  turn_left: cornerUpLeft,
  turn_right: cornerUpRight,
  arc: redo,
  set_direction: compass,
  brake: hand,
  spin: rotateCw,
  lights: lightbulb,
  lights_off: lightbulbOff,
  light_color: palette,
  blink: sparkles,
  horn: megaphone,
  beep: bell,
  speed_control: gauge,
  grid_mode: grid3x3,
  tank_mode: slidersVertical,
  rc_mode: gamepad2,
  patrol: shield,
  dash: zap,
  careful_mode: turtle,
  quiet_mode: volumeX,
};

export function getCardIcon(cardId: string): LucideIconData {
  const icon = ICON_BY_CARD_ID[cardId];
  if (!icon) throw new Error(`No icon is defined for cardId "${cardId}".`);
  return icon;
}
