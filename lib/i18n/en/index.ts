import { builder } from './builder';
import { code } from './code';
import { common } from './common';
import { gate } from './gate';
import { home } from './home';
import { library } from './library';
import { nfc } from './nfc';
import { printing } from './printing';
import { robot } from './robot';
import { run } from './run';
import { scanner } from './scanner';
import { settings } from './settings';
import { simulator } from './simulator';

export const en = {
  builder,
  code,
  common,
  gate,
  home,
  library,
  nfc,
  printing,
  robot,
  run,
  scanner,
  settings,
  simulator,
} as const;
