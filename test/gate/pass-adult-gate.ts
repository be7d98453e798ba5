import { screen } from 'expo-router/testing-library';
import { pressButton } from '../render-app';
import { GATE_QUESTION_PATTERN, solveGateQuestion } from './solve-gate-question';

export function getGateAnswer(): string {
  return solveGateQuestion(screen.getByText(GATE_QUESTION_PATTERN).props.children);
}

export async function submitGateAnswer(digits: string) {
  for (const digit of digits) await pressButton(digit);
  await pressButton('OK');
}

export function passAdultGate() {
  return submitGateAnswer(getGateAnswer());
}
