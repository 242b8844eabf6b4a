import type {Question} from '@audit/core';
import type {Wording} from '../facts/wording';
import {markup, type Markup} from '../html';

/** Numbers each source as the report first cites it. */
export class Sources {
  private readonly numbers = new Map<string, number>();

  /** A question's sources are separated by semicolons, and each ends with its provenance. */
  cite({source = ''}: Question): Markup | false {
    const cited = source
      .split(/;(?![^(]*\))/)
      .map(name => name.trim())
      .filter(Boolean)
      .map(name => {
        const number = this.numbers.get(name) ?? this.numbers.size + 1;
        this.numbers.set(name, number);
        return number;
      });
    return (
      cited.length > 0 &&
      markup` <span class="cite">[${cited.sort((a, b) => a - b).join(', ')}]</span>`
    );
  }

  list({t}: Wording): Markup | false {
    const items = [...this.numbers].map(([name, number]) => markup`<p>[${number}] ${name}</p>`);
    return (
      items.length > 0 &&
      markup`<h2>${t('report:sources.title')}</h2>
<p class="quiet">${t('report:sources.hint')}</p><div class="sources">${items}</div>`
    );
  }
}
