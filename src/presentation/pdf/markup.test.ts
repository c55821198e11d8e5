import { html } from './markup';

describe('html', () => {
  it('escapes an inserted string', () => {
    expect(html`<b>${`<i>"&'`}</b>`.htmlText).toBe('<b>&#60;i&#62;&#34;&#38;&#39;</b>');
  });

  it('inserts markup and lists without escaping them again', () => {
    expect(html`<b>${[html`<i>${'&'}</i>`, 0]}</b>`.htmlText).toBe('<b><i>&#38;</i>0</b>');
  });

  it.each([false, null, undefined] as const)('inserts nothing for %s', (value) => {
    expect(html`<b>${value}</b>`.htmlText).toBe('<b></b>');
  });
});
