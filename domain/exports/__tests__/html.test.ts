import { html } from '../html';

it('escapes a string in content', () => {
  const { markup } = html`<p>${'<b>Pots</b> & pans'}</p>`;

  expect(markup).toBe('<p>&lt;b&gt;Pots&lt;/b&gt; &amp; pans</p>');
});

it('escapes quotes in an attribute', () => {
  const { markup } = html`<p title="${`Dad's 32" TV`}"></p>`;

  expect(markup).toBe('<p title="Dad&#39;s 32&quot; TV"></p>');
});

it('escapes nested templates once', () => {
  const { markup } = html`<p>${[html`<b>${'&'}</b>`, '<']}</p>`;

  expect(markup).toBe('<p><b>&amp;</b>&lt;</p>');
});

it('renders 0 and omits false', () => {
  expect(html`${0}${false}`.markup).toBe('0');
});
