import type { Page } from '@playwright/test';
import { buildProgram, type BlockSpec } from '../../test/block-builders';
import { openApp } from './app';

export function openBuilder(page: Page, specs: readonly BlockSpec[], overrides = {}) {
  return openApp(page, '/program/program-1', { programs: [buildProgram(specs, overrides)] });
}
