import { html, type Markup } from './html';
import type { ReportPalette } from './report-document';

function renderPalette({ colors, ratingColors }: ReportPalette): Markup {
  const variables = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  const bandRules = Object.entries(ratingColors).map(
    ([band, { track, container, text }]) =>
      `.chart .${band} { fill: ${track}; } .badge.${band} { background: ${container}; color: ${text}; }`,
  );
  return html`<style>
    ${`:root { ${variables.join(' ')} } ${bandRules.join(' ')}`}
  </style>`;
}

// @page names no size, so that the same file prints on the printer's A4 or Letter.
const LAYOUT = html`<style>
  @page {
    margin: 14mm 16mm 16mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font:
        8pt system-ui,
        sans-serif;
      color: var(--onSurfaceVariant);
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  body {
    color: var(--onSurface);
    font:
      9.5pt/1.4 'Work Sans',
      system-ui,
      -apple-system,
      'Segoe UI',
      Roboto,
      sans-serif;
    overflow-wrap: anywhere;
  }
  b,
  h2,
  h3,
  th {
    font-weight: 600;
  }
  h1 {
    font-size: 2.2em;
    line-height: 1.15;
    letter-spacing: -0.02em;
  }
  h2 {
    font-size: 1.35em;
    break-after: avoid;
  }
  h3 {
    font-size: 1.05em;
  }
  svg {
    display: block;
    width: 100%;
  }
  section {
    margin-top: 1.5em;
  }
  section > * + * {
    margin-top: 0.55em;
  }
  .description {
    margin-top: 0.1em;
    break-after: avoid;
  }
  .muted {
    color: var(--onSurfaceVariant);
    font-size: 0.92em;
  }
  .paragraph {
    break-inside: avoid;
  }
  .card {
    padding: 0.7em 1em;
    border: 1px solid var(--divider);
    border-radius: 10px;
    background: var(--surface);
    break-inside: avoid;
  }
  .badge {
    display: inline-block;
    padding: 0.05em 0.55em;
    border-radius: 5px;
    background: var(--primaryContainer);
    color: var(--primary);
    font-weight: 600;
  }
  .track {
    fill: var(--primaryContainer);
  }

  header {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5em 2em;
    justify-content: space-between;
    align-items: flex-end;
    padding-bottom: 0.9em;
    border-bottom: 2px solid var(--primary);
  }
  .app-name {
    color: var(--primary);
    font-size: 0.9em;
    font-weight: 700;
    letter-spacing: 0.12em;
    text-transform: uppercase;
  }
  .date-range {
    font-size: 1.25em;
    font-weight: 600;
  }
  .figures {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(9em, 1fr));
    gap: 0.55em;
    margin-top: 1em;
  }
  .figures b {
    display: block;
    color: var(--primary);
    font-size: 1.7em;
    line-height: 1.2;
  }
  .disclaimer {
    margin-top: 0.55em;
    padding: 0.65em 1em;
    border-radius: 10px;
    background: var(--primaryContainer);
    font-size: 0.92em;
  }

  .finding {
    display: grid;
    grid-template-columns: 1fr 17em;
    gap: 0.5em 1.5em;
    align-items: center;
  }
  .finding.uncertain {
    border: 1px dashed var(--outline);
  }
  .finding.uncertain .badge {
    background: var(--divider);
    color: var(--onSurface);
  }
  .sentence {
    margin-bottom: 0.25em;
    font-size: 1.05em;
  }
  .means {
    display: grid;
    grid-template-columns: auto 1fr auto auto;
    gap: 0.25em 0.6em;
    align-items: center;
    font-size: 0.88em;
    white-space: nowrap;
  }
  .mean {
    display: contents;
    fill: var(--primary);
  }
  .mean + .mean {
    fill: var(--outline);
  }
  .mean span {
    color: var(--onSurfaceVariant);
  }
  .mean svg {
    height: 0.85em;
  }

  figcaption {
    display: flex;
    flex-wrap: wrap;
    gap: 0 1em;
    justify-content: space-between;
    align-items: baseline;
    margin-bottom: 0.3em;
  }
  .chart line {
    stroke: var(--divider);
  }
  .chart .tick {
    stroke: var(--outline);
  }
  .chart text {
    fill: var(--onSurfaceVariant);
    font-size: 9.5px;
  }
  .strip {
    fill: var(--primary);
  }
  .strip-label {
    margin: 0.25em 0 0.1em 3.1%;
    color: var(--onSurfaceVariant);
    font-size: 0.78em;
  }

  .day {
    display: grid;
    grid-template-columns: 2fr 3fr;
    gap: 0.5em 1.5em;
  }
  .day li {
    display: grid;
    grid-template-columns: 7em 1fr;
    align-items: baseline;
    font-size: 0.95em;
  }
  .day .remark {
    display: block;
  }
  .ratings .badge {
    margin-top: 0.3em;
    font-size: 0.88em;
  }
  .note {
    margin-top: 0.4em;
    font-size: 0.92em;
    font-style: italic;
  }

  table {
    width: 100%;
    border-collapse: collapse;
    font-size: 0.88em;
    font-variant-numeric: tabular-nums;
  }
  th,
  td {
    padding: 0.3em 0.6em;
    border-bottom: 1px solid var(--divider);
    text-align: left;
    vertical-align: top;
  }
  thead th {
    background: var(--primaryContainer);
    color: var(--primary);
    vertical-align: bottom;
    overflow-wrap: normal;
  }
  tr {
    break-inside: avoid;
  }
  .group {
    break-after: avoid;
  }
  .group th {
    padding-top: 0.9em;
    border-color: var(--outline);
    font-size: 1.1em;
  }
  .emphasized {
    font-weight: 600;
  }
  .text {
    min-width: 8em;
  }
  .wide {
    width: 58%;
  }
  .numeric {
    text-align: right;
  }
  td.numeric {
    white-space: nowrap;
  }

  @media print {
    .summary {
      min-height: 99vh;
    }
  }
  @media screen {
    html {
      background: var(--background);
    }
    body {
      max-width: 56em;
      margin: 0 auto;
      padding: 2.5em 1.4em;
      font-size: 15px;
    }
    .table {
      overflow-x: auto;
    }
  }
  @media screen and (max-width: 640px) {
    .finding,
    .day {
      grid-template-columns: 1fr;
    }
    .chart text {
      font-size: 13px;
    }
  }
</style>`;

export function renderStyles(palette: ReportPalette): Markup {
  return html`${LAYOUT}${renderPalette(palette)}`;
}
