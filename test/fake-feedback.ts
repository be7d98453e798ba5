import type { FeedbackService } from '@/lib/feedback/feedback-service';

export function createFakeFeedback() {
  return {
    playSound: jest.fn(() => Promise.resolve()),
    playHaptic: jest.fn(() => Promise.resolve()),
  } satisfies FeedbackService;
}
