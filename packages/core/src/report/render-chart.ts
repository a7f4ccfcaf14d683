import { getRatingBand, MAX_RATING } from '../diary';
import { html, type Markup } from './html';
import type { ChartBlock } from './report-document';

// In SVG user units, which are CSS pixels at the printed width.
const WIDTH = 640;
const PLOT = { left: 20, top: 6, width: 618, height: 76 };
const AXIS_HEIGHT = 16;
const STRIP_HEIGHT = 5;
const GRID_RATINGS = [0, 5, MAX_RATING];
const BAR_WIDTH_SHARE = 0.72;
const MAX_BAR_WIDTH = 24;
/** Keeps a rating of 0 distinct from a day without a rating. */
const MIN_BAR_HEIGHT = 1.5;
/** An upper estimate, to leave out an axis label that the right edge would clip. */
const CHARACTER_WIDTH = 6;

function getY(rating: number): number {
  return PLOT.top + PLOT.height * (1 - rating / MAX_RATING);
}

function getBarBounds(periodIndex: number, periodCount: number): { x: number; width: number } {
  const periodWidth = PLOT.width / periodCount;
  const width = Math.min(periodWidth * BAR_WIDTH_SHARE, MAX_BAR_WIDTH);
  return { x: PLOT.left + periodWidth * (periodIndex + 0.5) - width / 2, width };
}

function renderGridLine(rating: number): Markup {
  const y = getY(rating);
  return html`<line x1="${PLOT.left}" x2="${WIDTH}" y1="${y}" y2="${y}" />
    <text x="${PLOT.left - 6}" y="${y + 3}" text-anchor="end">${rating}</text>`;
}

function renderBars({ ratings }: ChartBlock): Markup[] {
  return ratings.flatMap((rating, index) => {
    if (rating === null) return [];
    const { x, width } = getBarBounds(index, ratings.length);
    const height = Math.max(getY(0) - getY(rating), MIN_BAR_HEIGHT);
    const band = getRatingBand(Math.round(rating));
    const y = getY(0) - height;
    return html`<rect
      class="${band}"
      x="${x.toFixed(1)}"
      y="${y.toFixed(1)}"
      width="${width.toFixed(1)}"
      height="${height.toFixed(1)}"
      rx="1"
    />`;
  });
}

function renderAxisLabels({ axisLabels, ratings }: ChartBlock): Markup[] {
  return axisLabels.flatMap(({ periodIndex, text }) => {
    const { x, width } = getBarBounds(periodIndex, ratings.length);
    if (x + text.length * CHARACTER_WIDTH > WIDTH) return [];
    const tickX = (x + width / 2).toFixed(1);
    return html`<line class="tick" x1="${tickX}" x2="${tickX}" y1="${getY(0)}" y2="${getY(0) + 3}" />
      <text x="${x.toFixed(1)}" y="${getY(0) + AXIS_HEIGHT - 3}">${text}</text>`;
  });
}

function renderStrip({ label, dayShares }: ChartBlock['strips'][number]): Markup {
  const marks = dayShares.flatMap((share, index) => {
    if (share === 0) return [];
    const { x, width } = getBarBounds(index, dayShares.length);
    const opacity = 0.2 + 0.8 * share;
    return html`<rect
      x="${x.toFixed(1)}"
      width="${width.toFixed(1)}"
      height="${STRIP_HEIGHT}"
      rx="1"
      opacity="${opacity.toFixed(2)}"
    />`;
  });
  return html`<p class="strip-label">${label}</p>
    <svg class="strip" viewBox="0 0 ${WIDTH} ${STRIP_HEIGHT}" aria-hidden="true">
      <rect class="track" x="${PLOT.left}" width="${PLOT.width}" height="${STRIP_HEIGHT}" rx="1" />
      ${marks}
    </svg>`;
}

export function renderChart(chart: ChartBlock): Markup {
  return html`<figure class="card chart">
    <figcaption>
      <h3>${chart.title}</h3>
      <span class="muted">${chart.summary}</span>
    </figcaption>
    <svg viewBox="0 0 ${WIDTH} ${getY(0) + AXIS_HEIGHT}" role="img" aria-label="${chart.title}: ${chart.summary}">
      ${GRID_RATINGS.map(renderGridLine)}${renderBars(chart)}${renderAxisLabels(chart)}
    </svg>
    ${chart.strips.map(renderStrip)}
  </figure>`;
}
