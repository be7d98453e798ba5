import type { Page } from '@playwright/test';
import { GATE_QUESTION_PATTERN, solveGateQuestion } from '../../test/gate/solve-gate-question';
import { getButton } from './app';

export async function passAdultGate(page: Page) {
  const questionText = await page.getByText(GATE_QUESTION_PATTERN).innerText();
  for (const digit of solveGateQuestion(questionText)) await getButton(page, digit).click();
  await getButton(page, 'OK').click();
}
