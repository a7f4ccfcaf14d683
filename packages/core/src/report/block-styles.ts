import { html } from './html';

export const BLOCK_STYLES = html`<style>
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
    margin: 0.75em 0 0 3.1%;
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
    font-size: 0.84em;
    font-variant-numeric: tabular-nums;
  }
  th,
  td {
    padding: 0.3em 0.5em;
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
  .table-title th {
    padding: 0.6em 0 0.3em;
    border: 0;
    background: none;
    color: var(--onSurface);
    font-size: 1.25em;
    overflow-wrap: anywhere;
  }
  .emphasized {
    font-weight: 600;
  }
  .text {
    min-width: 8em;
    hyphens: auto;
  }
  .text:first-child {
    min-width: 9.6em;
  }
  .wide {
    width: 52%;
  }
  .numeric {
    text-align: right;
  }
  td.numeric {
    white-space: nowrap;
  }

  @media screen and (max-width: 640px) {
    .finding,
    .day {
      grid-template-columns: 1fr;
    }
    .chart {
      overflow-x: auto;
    }
    .chart svg {
      min-width: 560px;
    }
  }
</style>`;
