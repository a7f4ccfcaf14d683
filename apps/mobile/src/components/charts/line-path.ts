export interface Point {
  x: number;
  y: number;
}

/** A line bridges this many missing points. A longer gap breaks it, so that it shows nothing that was not rated. */
const MAX_BRIDGED_COUNT = 2;

/** Returns SVG path data through `points`. With round line caps, a point without neighbours shows as a dot. */
export function createLinePath(points: (Point | null)[]): string {
  let previousIndex = -Infinity;
  let path = '';
  points.forEach((point, index) => {
    if (point === null) return;
    const coordinates = `${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
    path += index - previousIndex - 1 <= MAX_BRIDGED_COUNT ? `L${coordinates}` : `M${coordinates}h0.1`;
    previousIndex = index;
  });
  return path;
}
