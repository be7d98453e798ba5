import type { Page } from '@playwright/test';
import { buildProgram } from '../../test/block-builders';
import { expect, getButton, openApp, test } from '../support/app';
import { passAdultGate } from '../support/pass-adult-gate';

const PROGRAM = buildProgram(['start', 'repeat', 'forward', 'end', 'end']);
const CODE_URL = `/program/${PROGRAM.id}/code`;

const withCode = (editedCode) => ({ ...PROGRAM, source: 'code', editedCode });

async function openEditor(page: Page, program) {
  await openApp(page, CODE_URL, { programs: [program] });
  await getButton(page, 'Edit code').click();
  await passAdultGate(page);
  return page.getByRole('textbox', { name: 'Python code' });
}

test('code typed with the key row is saved and survives a reload', async ({ page }) => {
  const input = await openEditor(page, PROGRAM);
  await input.press('Control+End');
  await input.pressSequentially('print');
  await getButton(page, 'Type (').click();
  await page.keyboard.type('42');
  await getButton(page, 'Type )').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('print(42)'));

  await page.reload();

  await expect(page.getByLabel('Line 7: print(42)')).toBeVisible();
});

test('the Code View keeps indentation', async ({ page }) => {
  await openApp(page, CODE_URL, { programs: [PROGRAM] });
  const outerCall = await page.getByText('start_program', { exact: true }).boundingBox();
  const innerCall = await page.getByText('drive_forward', { exact: true }).boundingBox();
  expect(innerCall.x - outerCall.x).toBeGreaterThan(30);
});

test('no line wraps in the editor, so the gutter is as tall as the text', async ({ page }) => {
  const input = await openEditor(
    page,
    withCode(`${'x = 1\n'.repeat(120)}# ${'long 🚗\t'.repeat(40)}`),
  );
  const gutter = await page.getByTestId('line-number-gutter').boundingBox();
  expect(await input.evaluate((element) => element.scrollHeight)).toBe(gutter.height);
  expect((await input.boundingBox()).y).toBe(gutter.y);
});

test('a 20 KB listing renders only the rows near the viewport', async ({ page }) => {
  await openApp(page, CODE_URL, { programs: [withCode('x = 1\n'.repeat(3400))] });
  await page.getByLabel('Line 1: x = 1').hover();
  await page.mouse.wheel(0, 24 * 2000);

  await expect(page.getByLabel('Line 2,010: x = 1')).toBeInViewport();
  expect(await page.getByLabel(/^Line /).count()).toBeLessThan(300);
});
