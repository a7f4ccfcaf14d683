import { BLOCK_STYLES } from './block-styles';
import { html, type Markup } from './html';
import { PAGE_STYLES } from './page-styles';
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

export function renderStyles(palette: ReportPalette): Markup {
  return html`${PAGE_STYLES}${BLOCK_STYLES}${renderPalette(palette)}`;
}
