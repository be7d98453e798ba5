/** Takes each frame's `markerId`; returns it when the previous frame had the same, else null. */
export type FrameAgreement = (markerId: number | null) => number | null;

export function createFrameAgreement(): FrameAgreement {
  let previousMarkerId: number | null = null;

  return (markerId) => {
    const isConfirmed = markerId === previousMarkerId;
    previousMarkerId = markerId;
    return isConfirmed ? markerId : null;
  };
}
