import { html } from './html';

// @page names no size, so that the same file prints on the printer's A4 or Letter.
export const PAGE_STYLES = html`<style>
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
    font-size: 1.95em;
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
    break-inside: avoid;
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
  .figures small {
    font-size: 0.55em;
    font-weight: 400;
  }
  .disclaimer {
    margin-top: 0.55em;
    padding: 0.65em 1em;
    border-radius: 10px;
    background: var(--primaryContainer);
    font-size: 0.92em;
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
</style>`;
