import {bandOf, EFFORTS, type Coverage, type Fix, type Verdict} from '@audit/core';
import type {Gaps} from '../../i18n/verdictWords';
import type {Findings} from '../facts/findings';
import {describeFix} from '../facts/fixes';
import type {Wording} from '../facts/wording';
import {markup, type Markup} from '../html';

const FIRST_FIXES = 5;
const FREE_FIXES = 4;

interface Summary {
  score: number | null;
  coverage: Coverage | null;
  partial: boolean;
  verdict: Verdict;
  gaps?: Gaps;
  byline: string;
}

/** The verdict colours the box and its words; the score colours only itself. */
export function verdictBox({t, format}: Wording, summary: Summary): Markup {
  const {score, coverage, partial, verdict, gaps, byline} = summary;
  const {headline, details} = format.verdict(verdict, gaps);
  const count = verdict.barriers.length;
  const facts = [
    score === null && t('common:score.none'),
    coverage && t('common:score.coverage', coverage),
    verdict.status === 'good' && t('common:score.noBarriers'),
  ];
  const total = markup`<p class="total ${bandOf(score)}"><b>${score}</b> / 100
${partial && markup`<br>${t('verdict:partial.mark')}`}</p>`;
  return markup`<div class="summary ${verdict.status}">
  ${score !== null && total}
  <div>
    <p class="verdict">${headline}</p>
    ${count > 0 && markup`<p class="critical">${t('common:score.barriers', {count})}</p>`}
    ${details.map(line => markup`<p><b>${line}</b></p>`)}
    ${partial && score !== null && markup`<p>${t('verdict:partial.note')}</p>`}
    <p class="quiet">${[...facts, byline].filter(Boolean).join(' · ')}</p>
  </div>
</div>`;
}

export function categoryScores({t, format, localize}: Wording, findings: Findings): Markup {
  const rows = findings.categories.map(
    ({category, score, audit}) => markup`<div class="score ${bandOf(score)}">
  <p><span>${localize(category.title)}
    ${findings.mixed && markup`<span class="quiet whole">${format.date(audit.submittedAt)}</span>`}</span>
    <b class="whole">${score ?? t('common:score.none')}</b></p>
  <div class="track"></div><div class="bar" style="width: ${score ?? 0}%"></div>
</div>`,
  );
  return markup`<h2>${t('categories')}</h2>
${findings.mixed && markup`<p class="quiet">${t('place.mixed')}</p>`}
<div class="scores">${rows}</div>`;
}

function fixItems(wording: Wording, findings: Findings, fixes: readonly Fix[]): Markup {
  const items = fixes.map(fix => {
    const {remedy, place, effort} = describeFix(wording, findings, fix);
    return markup`<li value="${findings.fixes.indexOf(fix) + 1}">
<b class="${fix.urgency === 'barrier' && 'critical'}">${place}:</b> ${remedy}
<span class="quiet whole">${effort}</span></li>`;
  });
  return markup`<ol>${items}</ol>`;
}

/** The most urgent fixes, then more that a manager can order this week. Each keeps its number. */
export function firstFixes(wording: Wording, findings: Findings): Markup {
  const {t} = wording;
  const {fixes} = findings;
  const free = fixes
    .slice(FIRST_FIXES)
    .filter(({effort}) => effort === 'free')
    .slice(0, FREE_FIXES);
  const counts = EFFORTS.flatMap(effort => {
    const total = fixes.filter(fix => fix.effort === effort).length;
    return total > 0 ? t('fixes.counted', {what: t(`effort.${effort}`), total}) : [];
  });
  return markup`<h2>${t('fixes.title')}</h2>
<p class="quiet">${fixes.length > 0 ? counts.join(' · ') : t('fixes.none')}</p>
${fixItems(wording, findings, fixes.slice(0, FIRST_FIXES))}
${free.length > 0 && [markup`<h2>${t('report:fixes.free')}</h2>`, fixItems(wording, findings, free)]}`;
}
