import {
  bandOf,
  coordinateText,
  localize,
  type Answer,
  type Coverage,
  type Fix,
  type Location,
} from '@audit/core';
import type {ReportFont} from '../device/reportFonts';
import type {Findings} from '../features/findings/useAuditFindings';
import {formatFor, type Format} from '../i18n/format';
import {i18n} from '../i18n/i18n';
import {measurementText} from '../i18n/measurementText';
import type {OwnAudit} from '../data/overlay';
import {markup, Markup} from './html';
import {reportStyles} from './styles';

export interface Report {
  location: Location;
  /** Undefined when there is no audit, or its answers are not on the device. */
  findings: Findings | undefined;
  history: readonly OwnAudit[];
  /** Audits of the location that `history` lacks. */
  missingAudits: number;
  /** When the oldest part of all this was known to be current. */
  asOf: number;
}

const NAMESPACES = ['report', 'common', 'result'] as const;

interface Wording {
  language: string;
  t: ReturnType<typeof i18n.getFixedT<typeof NAMESPACES>>;
  format: Format;
}

function summary(
  score: number | null,
  coverage: Coverage | null,
  barriers: number,
  byline: string,
  {t}: Wording,
): Markup {
  const band = bandOf(score);
  const barrierText =
    barriers > 0
      ? markup`<b class="critical">${t('common:score.barriers', {count: barriers})}</b>`
      : score !== null && t('common:score.noBarriers');
  return markup`<div class="summary ${band}">
  ${score !== null && markup`<p class="total"><b>${score}</b> / 100</p>`}
  <div>
    <p class="verdict">${t(`common:score.band.${band}`)}</p>
    <p>${coverage && t('common:score.coverage', coverage)}${barrierText && [' · ', barrierText]}</p>
    <p>${byline}</p>
  </div>
</div>`;
}

function categoryScores({audit, categories}: Findings, {t, language}: Wording): Markup {
  const rows = categories.map(({key, title}) => {
    const score = audit.categoryScores[key] ?? null;
    return markup`<tr class="${bandOf(score)}">
  <th scope="row">${localize(title, language)}</th>
  <td><div class="track"></div><div class="bar" style="width: ${score ?? 0}%"></div></td>
  <td class="figure">${score ?? t('common:score.none')}</td>
</tr>`;
  });
  return markup`<h2>${t('result:categories')}</h2><table class="scores">${rows}</table>`;
}

function fixItem(fix: Fix, answer: Answer | undefined, {t, language}: Wording): Markup {
  const {category, question, value, gain} = fix;
  const critical = fix.urgency === 'barrier';
  const {measurement, suggestion, note} = answer ?? {};
  const remedy = localize(question.fix ?? question.text, language);
  const measured =
    measurement !== undefined &&
    question.measure &&
    measurementText(i18n.getFixedT(language, 'survey'), question.measure.unit, measurement);
  const said = (label: string, text: string | false | undefined): Markup | false =>
    !!text && markup`<p class="said"><b>${label}:</b> <span class="typed">${text}</span></p>`;
  return markup`<li>
  <h3>${remedy}</h3>
  <p class="quiet">
    ${critical && markup`<b class="critical">${t('result:fixes.critical')}</b> · `}
    ${localize(category.title, language)} ·
    ${gain > 0 ? t('result:fixes.gain', {gain}) : t('result:fixes.smallGain')}
  </p>
  <p>${question.fix && localize(question.text, language)} <b>${t(`common:answer.${value}`)}</b></p>
  ${said(t('result:measured'), measured)}
  ${said(t('result:suggestion'), suggestion !== remedy && suggestion)}
  ${said(t('result:note'), note)}
  ${!!question.source && markup`<p class="quiet">${t('source')}: ${question.source}</p>`}
</li>`;
}

function result(location: Location, findings: Findings, wording: Wording): Markup {
  const {t, format} = wording;
  const {audit, fixes, answers} = findings;
  const byline = t('auditedBy', {
    date: format.date(audit.submittedAt),
    name: format.auditor(audit),
  });
  return markup`
${summary(audit.overallScore, audit.coverage, audit.criticalBarriers, byline, wording)}
${audit.id !== location.latestAuditId && markup`<p class="notice">${t('notLatest')}</p>`}
${!audit.receivedAt && markup`<p class="notice">${t('unsent')}</p>`}
${categoryScores(findings, wording)}
<h2>${t('result:fixes.title')}</h2>
<p class="quiet">${t(fixes.length > 0 ? 'result:fixes.hint' : 'result:fixes.none')}</p>
<ol>${fixes.map(fix => fixItem(fix, answers.get(fix.question.key), wording))}</ol>`;
}

function withoutAnswers(location: Location, wording: Wording): Markup {
  const {t, format} = wording;
  const {latestAuditAt, latestScore, latestCoverage, latestCriticalBarriers} = location;
  if (!latestAuditAt) return markup`<p class="notice">${t('notAudited')}</p>`;
  const byline = t('audited', {date: format.date(latestAuditAt)});
  return markup`${summary(latestScore, latestCoverage, latestCriticalBarriers, byline, wording)}
<p class="notice">${t('noAnswers')}</p>`;
}

function historyTable({history, missingAudits}: Report, wording: Wording): Markup | false {
  const {t, format} = wording;
  const rows = history.map(
    audit => markup`<tr class="${bandOf(audit.overallScore)}">
  <td class="whole">${format.date(audit.submittedAt)}</td>
  <td>${t(audit.isReaudit ? 'history.reaudit' : 'history.first')}</td>
  <td>${format.auditor(audit)}</td>
  <td class="whole">${(audit.isReaudit && audit.auditorPhone) || '–'}</td>
  <td class="figure">${audit.overallScore ?? t('common:score.none')}</td>
</tr>`,
  );
  const heads = (['date', 'kind', 'auditor', 'phone'] as const).map(
    column => markup`<th>${t(`history.${column}`)}</th>`,
  );
  const table = markup`<table>
<thead><tr>${heads}<th class="figure">${t('history.score')}</th></tr></thead>
<tbody>${rows}</tbody></table>`;
  return (
    history.length + missingAudits > 0 &&
    markup`<h2>${t('history.title')}</h2>${history.length > 0 && table}
${missingAudits > 0 && markup`<p class="quiet">${t('history.missing', {count: missingAudits})}</p>`}`
  );
}

/** The whole report as one document that needs no network and may run no script. */
export function reportHtml(report: Report, language: string, fonts: readonly ReportFont[]): string {
  const {location, findings, asOf} = report;
  const t = i18n.getFixedT(language, NAMESPACES);
  const wording = {language, t, format: formatFor(language)};
  return markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<title>${location.name} - ${t('title')}</title>
<style>${new Markup(reportStyles(fonts))}</style>
</head>
<body>
<header>
  <p class="kicker">${t('title')}</p>
  <h1>${location.name}</h1>
  <p>${t(`common:locationType.${location.type}`)}${location.address && ` · ${location.address}`}</p>
  <p class="quiet">
    ${coordinateText(location.lat)}, ${coordinateText(location.lng)} ·
    ${t('asOf', {time: wording.format.dateTime(asOf)})}
  </p>
</header>
${findings ? result(location, findings, wording) : withoutAnswers(location, wording)}
${historyTable(report, wording)}
<footer>
  <h2>${t('method.title')}</h2>
  <p class="quiet">${t('method.scores')} ${t('method.barriers')} ${t('result:notCertificate')}</p>
</footer>
</body>
</html>`.text;
}
