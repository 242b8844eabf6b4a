import {bandOf} from '@audit/core';
import {describeChanges} from '../facts/changes';
import type {Findings} from '../facts/findings';
import type {Wording} from '../facts/wording';
import {markup, type Markup} from '../html';
import type {Report} from '../Report';

export function changeList(
  wording: Wording,
  before: Report['before'],
  findings: Findings,
): Markup | false {
  const {t} = wording;
  const changes = before && describeChanges(wording, before, findings);
  if (changes === null) return false;
  const heading = markup`<h2>${t('change.title')}</h2>`;
  if (!changes) return markup`${heading}<p class="quiet">${t('change.unavailable')}</p>`;

  const scores = changes.scores.map(
    ({title, text, tone}) =>
      markup`<tr class="${tone}"><td>${title}</td><td class="figure">${text}</td></tr>`,
  );
  const lists = changes.lists.map(({title, lines}) => {
    const rows = lines.map(
      ({place, question, change}) =>
        markup`<tr><td><b>${place}</b> ${question}</td><td class="whole answer">${change}</td></tr>`,
    );
    return markup`<table class="answers">
<thead><tr><th colspan="2">${title}</th></tr></thead><tbody>${rows}</tbody></table>`;
  });
  return markup`${heading}<table>${scores}</table><p class="quiet">${changes.notes.join(' ')}</p>${lists}`;
}

export function historyTable({t, format}: Wording, history: Report['history']): Markup | false {
  const rows = history.map(
    audit => markup`<tr class="${bandOf(audit.overallScore)}">
  <td class="whole">${format.date(audit.submittedAt)}</td>
  <td>${t(audit.isReaudit ? 'reaudit' : 'history.first')}</td>
  <td>${format.auditor(audit)}</td>
  <td class="whole">${(audit.isReaudit && audit.auditorPhone) || '–'}</td>
  <td class="figure">${audit.overallScore ?? t('common:score.none')}
    ${audit.partial && markup`<span class="quiet">${t('verdict:partial.mark')}</span>`}</td>
  <td class="${audit.verdict.status === 'blocked' && 'critical'}">${format.verdict(audit.verdict).line}</td>
</tr>`,
  );
  const heads = (['date', 'kind', 'auditor', 'phone'] as const).map(
    column => markup`<th>${t(`report:history.${column}`)}</th>`,
  );
  return (
    rows.length > 0 &&
    markup`<h2>${t('history.title')}</h2><table class="history">
<thead><tr>${heads}<th colspan="2">${t('report:history.score')}</th></tr></thead>
<tbody>${rows}</tbody></table>`
  );
}
