import type { ReactionHours } from '@catkin/core';

interface CurveGeometry {
  path: string;
  peakX: number;
  peakY: number;
}

/** Leaves room for the stroke and the peak marker. */
const INSET = 6;

/** The time axis is a square root, so that a peak after 30 minutes stays visible in a reaction of 24 hours. */
export function getCurveGeometry(
  { onsetH, peakH, durationH }: ReactionHours,
  width: number,
  height: number,
): CurveGeometry {
  const endH = onsetH + durationH;
  const endX = width - INSET;
  const getX = (hours: number): number => (hours >= endH ? endX : INSET + Math.sqrt(hours / endH) * (endX - INSET));
  const onsetX = getX(onsetH);
  const peakX = getX(Math.max(onsetH, peakH));
  const riseWidth = peakX - onsetX;
  const fallWidth = endX - peakX;
  const baseY = height - 1;

  const path = [
    `M ${INSET} ${baseY} H ${onsetX}`,
    `C ${onsetX + riseWidth * 0.45} ${baseY} ${onsetX + riseWidth * 0.35} ${INSET} ${peakX} ${INSET}`,
    `C ${peakX + fallWidth * 0.22} ${INSET} ${peakX + fallWidth * 0.3} ${baseY} ${endX} ${baseY}`,
  ].join(' ');
  return { path, peakX, peakY: INSET };
}
