import { html, type Markup } from './html';
import { renderBlock } from './render-blocks';
import { renderStyles } from './render-styles';
import type { ReportDocument, ReportSection } from './report-document';

function renderSection({ title, description, blocks, footnote }: ReportSection): Markup {
  return html`<section>
    <h2>${title}</h2>
    ${description ? html`<p class="description muted">${description}</p>` : ''}${blocks.map(renderBlock)}
    ${footnote ? html`<p class="muted">${footnote}</p>` : ''}
  </section>`;
}

function renderKeyFigure({ value, total = '', label }: ReportDocument['keyFigures'][number]): Markup {
  return html`<p class="card">
    <b>${value} <small>${total}</small></b> <span class="muted">${label}</span>
  </p>`;
}

/** Returns one self-contained HTML file. Its content security policy forbids scripts and requests. */
export function renderReport(report: ReportDocument): string {
  return html`<!doctype html>
    <html lang="${report.language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${report.title}, ${report.dateRange}</title>
        ${renderStyles(report.palette)}
      </head>
      <body>
        <header>
          <div>
            <p class="app-name">${report.appName}</p>
            <h1>${report.title}</h1>
          </div>
          <div>
            <p class="date-range">${report.dateRange}</p>
            <p class="muted">${report.creationNote}</p>
          </div>
        </header>
        <div class="figures">${report.keyFigures.map(renderKeyFigure)}</div>
        <div class="disclaimer">${renderBlock(report.disclaimer)}</div>
        ${report.sections.map(renderSection)}
      </body>
    </html>`.source;
}
