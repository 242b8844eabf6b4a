import type {Fix} from '@audit/core';
import {describeFix, groupHeading, type FixFacts} from '../facts/fixes';
import {markup, type Markup} from '../html';
import {fact, pictures, recorded, type Writing} from './evidence';

/** Thirty missing toilets are built to one list, which the first of them prints. */
function buildToList(writing: Writing, fix: Fix, {buildTo}: FixFacts): Markup | false {
  const {wording, findings, sources} = writing;
  if (buildTo.length === 0) return false;
  const {t} = wording;
  const first = findings.fixes.findIndex(
    ({question, followUps}) => question === fix.question && followUps.length > 0,
  );
  if (findings.fixes[first] !== fix && buildTo.every(({evidence}) => !evidence))
    return fact(t('fixes.buildTo'), t('report:fixes.see', {number: first + 1}));
  const items = buildTo.map(
    ({finding, question, required, evidence}) => markup`<li>
  <span class="quiet">${question}</span> ${required}${sources.cite(finding.question)}
  ${recorded(wording, evidence)}${fact(t('suggestion'), evidence?.suggestion)}
  ${pictures(writing, evidence?.photoIds ?? [])}
</li>`,
  );
  return markup`<p><b>${t('fixes.buildTo')}</b></p><ul>${items}</ul>`;
}

function fixRows(writing: Writing, fix: Fix, index: number): Markup {
  const {wording, findings, sources} = writing;
  const {t} = wording;
  const facts = describeFix(wording, findings, fix);
  const {evidence, required} = facts;
  const photoIds = evidence?.photoIds ?? [];
  const heading = groupHeading(wording, findings.fixes, index);
  const tone = fix.urgency === 'barrier' ? 'critical' : '';
  const cited = sources.cite(fix.question);
  const more = [pictures(writing, photoIds.slice(1)), buildToList(writing, fix, facts)];
  return markup`<tbody>
${heading && markup`<tr><th colspan="5" class="group ${tone}">${heading}</th></tr>`}
<tr>
  <td class="${tone}"><b>${index + 1}</b></td>
  <td><b>${facts.place}</b><p class="quiet">${facts.date}</p>${pictures(writing, photoIds.slice(0, 1))}</td>
  <td><p>${facts.question} <b>${facts.answer}</b></p>${recorded(wording, evidence)}</td>
  <td><p><b>${facts.remedy}</b>${!required && cited}</p>
    ${required && markup`<p><b>${t('required')}:</b> ${required}${cited}</p>`}
    ${fact(t('suggestion'), evidence?.suggestion)}</td>
  <td>${facts.effort}<p class="quiet">${facts.gain}</p></td>
</tr>
${more.some(Boolean) && markup`<tr class="more"><td></td><td colspan="4">${more}</td></tr>`}
</tbody>`;
}

/** A row for each fix, with what an engineer needs to build it. */
export function fixTable(writing: Writing): Markup | false {
  const {t} = writing.wording;
  const {fixes} = writing.findings;
  const heads = (['spot', 'found', 'fix', 'effort'] as const).map(
    column => markup`<th class="${column}">${t(`report:fixes.${column}`)}</th>`,
  );
  return (
    fixes.length > 0 &&
    markup`<h2 class="new-page">${t('report:fixes.title')}</h2>
<p class="quiet">${t('fixes.hint')}</p>
<table class="fixes"><thead><tr><th class="number">#</th>${heads}</tr></thead>
${fixes.map((fix, index) => fixRows(writing, fix, index))}</table>`
  );
}
