import { expect, test } from 'vitest';
import { html } from './html.ts';

test('an interpolated string stays text', () => {
  const text = `<i title="a" lang='b'>&`;

  expect(html`<p>${text}</p>`.markup).toBe(
    '<p>&lt;i title=&quot;a&quot; lang=&#39;b&#39;&gt;&amp;</p>',
  );
});

test('nested markup is escaped only once', () => {
  const name = html`<b>${'Tom & Jo'}</b>`;

  expect(html`<p>${name}</p>`.markup).toBe('<p><b>Tom &amp; Jo</b></p>');
});
