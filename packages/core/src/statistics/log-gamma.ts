/** From this argument on, four terms of Stirling's series are accurate to double precision. */
const MIN_SERIES_ARGUMENT = 20;

/** Returns ln Γ(`x`) for `x` > 0. */
export function getLogGamma(x: number): number {
  let z = x;
  let risingProduct = 1;
  for (; z < MIN_SERIES_ARGUMENT; z++) risingProduct *= z;
  const series = 1 / (12 * z) - 1 / (360 * z ** 3) + 1 / (1260 * z ** 5) - 1 / (1680 * z ** 7);
  return (z - 0.5) * Math.log(z) - z + Math.log(2 * Math.PI) / 2 + series - Math.log(risingProduct);
}
