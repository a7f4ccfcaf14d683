import { describe, expect, it } from 'vitest';
import { html } from './html';

describe('html', () => {
  it('escapes markup in text', () => {
    expect(html`<b>${'<script>&'}</b>`.source).toBe('<b>&lt;script&gt;&amp;</b>');
  });

  it('escapes quotes in an attribute', () => {
    expect(html`<b title="${`"'`}"></b>`.source).toBe('<b title="&quot;&#39;"></b>');
  });

  it('joins nested markup without escaping it twice', () => {
    expect(html`<b>${[html`<i>${'&'}</i>`, '<', 0]}</b>`.source).toBe('<b><i>&amp;</i>&lt;0</b>');
  });
});
