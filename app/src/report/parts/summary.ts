import {bandOf, EFFORTS, type Coverage, type Verdict} from '@audit/core';
import type {Gaps} from '../../i18n/verdictWords';
import type {Findings} from '../facts/findings';
import {describeFix} from '../facts/fixes';
import type {Wording} from '../facts/wording';
import {markup, type Markup} from '../html';

const FIRST_FIXES = 5;
const LISTED_NUMBERS = 20;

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

/** How many fixes take each effort. Those that cost nothing are named by number. */
function byEffort({t}: Wording, {fixes}: Findings): string {
  return EFFORTS.flatMap(effort => {
    const all = fixes.flatMap((fix, index) => (fix.effort === effort ? index + 1 : []));
    if (all.length === 0) return [];
    const counted = t('fixes.counted', {what: t(`effort.${effort}`), total: all.length});
    const numbers =
      all.slice(0, LISTED_NUMBERS).join(', ') + (all.length > LISTED_NUMBERS ? '…' : '');
    return effort === 'free' ? `${counted}: ${t('report:fixes.numbers', {numbers})}` : counted;
  }).join(' · ');
}

export function firstFixes(wording: Wording, findings: Findings): Markup {
  const {t} = wording;
  const items = findings.fixes.slice(0, FIRST_FIXES).map(fix => {
    const {remedy, place, effort} = describeFix(wording, findings, fix);
    const tone = fix.urgency === 'barrier' ? 'critical' : '';
    return markup`<li><b class="${tone}">${place}:</b> ${remedy} <span class="quiet">${effort}</span></li>`;
  });
  return markup`<h2>${t('fixes.title')}</h2>
${items.length === 0 && markup`<p>${t('fixes.none')}</p>`}
<ol>${items}</ol>
<p class="efforts">${byEffort(wording, findings)}</p>`;
}
