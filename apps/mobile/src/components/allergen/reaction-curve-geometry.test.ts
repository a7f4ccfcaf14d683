import { getCurveGeometry } from './reaction-curve-geometry';

const WIDTH = 300;
const HEIGHT = 72;

test('a peak after 30 minutes stands clear of the start of a 24-hour curve', () => {
  const { peakX } = getCurveGeometry({ onsetH: 0, peakH: 0.5, durationH: 24 }, WIDTH, HEIGHT);
  expect(peakX).toBeGreaterThan(WIDTH / 10);
});

// A backup can hold hours that the form refuses.
test.each([
  { onsetH: 0, peakH: 0, durationH: 0 },
  { onsetH: 5, peakH: 1, durationH: 2 },
  { onsetH: 0, peakH: 720, durationH: 1 },
])('keeps the curve inside its frame for %j', (hours) => {
  const coordinates = getCurveGeometry(hours, WIDTH, HEIGHT)
    .path.replace(/[MHC] /g, '')
    .split(' ')
    .map(Number);
  expect(coordinates.filter((coordinate) => !(coordinate >= 0 && coordinate <= WIDTH))).toEqual([]);
});
