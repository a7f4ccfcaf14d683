import { getRatingBand, MAX_RATING } from '../diary';
import { html, type Markup } from './html';
import { renderChart } from './render-chart';
import type { DayBlock, FindingBlock, ParagraphBlock, ReportBlock, TableBlock, TableRow } from './report-document';

function renderLines(text: string): Markup[] {
  return text.split(/\r\n|[\r\n]/).map((line, index) => (index === 0 ? html`${line}` : html`<br />${line}`));
}

function renderParagraph({ heading, text }: ParagraphBlock): Markup {
  return html`<p class="paragraph">${heading ? html`<b>${heading}</b> ` : ''}${text}</p>`;
}

function renderMeanBar({ label, mean, meanText, countText }: FindingBlock['bars'][number]): Markup {
  const percent = ((100 * mean) / MAX_RATING).toFixed(1);
  return html`<div class="mean">
    <span>${label}</span>
    <svg aria-hidden="true">
      <rect class="track" width="100%" height="100%" rx="3" />
      <rect width="${percent}%" height="100%" rx="3" />
    </svg>
    <b>${meanText}</b> <span>${countText}</span>
  </div>`;
}

function renderFinding({ sentence, evidence, isConsistent, detail, bars }: FindingBlock): Markup {
  const parts = sentence.map(({ text, isName }) => (isName ? html`<b>${text}</b>` : text));
  return html`<article class="card finding ${isConsistent ? 'consistent' : 'uncertain'}">
    <div>
      <p class="sentence">${parts}</p>
      <p class="muted"><span class="badge">${evidence}</span> ${detail}</p>
    </div>
    <div class="means">${bars.map(renderMeanBar)}</div>
  </article>`;
}

function renderTable({ title, columns, rows }: TableBlock): Markup {
  const classNames = columns.map(({ isNumeric, isWide }) => (isNumeric ? 'numeric' : isWide ? 'wide' : 'text'));
  const renderRow = ({ cells, isEmphasized }: TableRow): Markup =>
    html`<tr class="${isEmphasized ? 'emphasized' : ''}">
      ${cells.map((cell, index) => html`<td class="${classNames[index]}">${renderLines(cell)}</td>`)}
    </tr>`;
  const titleRow = title
    ? html`<tr class="table-title">
        <th colspan="${columns.length}">${title}</th>
      </tr>`
    : '';

  return html`<div class="table">
    <table>
      <thead>
        ${titleRow}
        <tr>
          ${columns.map((column, index) => html`<th class="${classNames[index]}" scope="col">${column.title}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>
  </div>`;
}

function renderEvent({ time, title, detail }: DayBlock['events'][number]): Markup {
  return html`<li>
    <span class="muted">${time}</span>
    <span><b>${title}</b> <span class="muted">${renderLines(detail && `· ${detail}`)}</span></span>
  </li>`;
}

function renderDay({ title, subtitle, ratings, note, events, remark }: DayBlock): Markup {
  const badges = ratings.map(({ text, rating }) => html`<span class="badge ${getRatingBand(rating)}">${text}</span> `);
  return html`<article class="card day">
    <div>
      <h3>${title}</h3>
      <p class="muted">${subtitle}</p>
      <p class="ratings">${badges}</p>
      ${note ? html`<p class="note">${renderLines(note)}</p>` : ''}
    </div>
    <ul>
      ${events.map(renderEvent)}${remark ? html`<li class="remark muted">${remark}</li>` : ''}
    </ul>
  </article>`;
}

export function renderBlock(block: ReportBlock): Markup {
  switch (block.type) {
    case 'paragraph':
      return renderParagraph(block);
    case 'finding':
      return renderFinding(block);
    case 'table':
      return renderTable(block);
    case 'chart':
      return renderChart(block);
    case 'day':
      return renderDay(block);
  }
}
