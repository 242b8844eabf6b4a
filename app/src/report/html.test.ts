import {expect, test} from 'vitest';
import {markup} from './html';

test('markup escapes every value but other markup, and prints a zero', () => {
  expect(markup`<p>${[markup`<b>${`<i a="'">&`}</b>`, 0, false, null]}</p>`.text).toBe(
    '<p><b>&lt;i a=&quot;&#39;&quot;&gt;&amp;</b>0</p>',
  );
});
