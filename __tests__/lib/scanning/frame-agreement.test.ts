import { createFrameAgreement } from '@/lib/scanning/frame-agreement';

const confirmFrames = (markerIds) => markerIds.map(createFrameAgreement());

describe('createFrameAgreement', () => {
  it('confirms a marker from its second consecutive frame', () => {
    expect(confirmFrames([11, 11, 11])).toEqual([null, 11, 11]);
  });

  it('confirms marker 0', () => {
    expect(confirmFrames([0, 0])).toEqual([null, 0]);
  });

  it('confirms nothing when frames disagree', () => {
    expect(confirmFrames([11, 17, 11])).toEqual([null, null, null]);
  });

  it('starts again after a frame with no marker', () => {
    expect(confirmFrames([11, null, 11])).toEqual([null, null, null]);
  });
});
