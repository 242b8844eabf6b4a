import {coordinateText} from '@audit/core';
import type {ReportFont} from '../device/reportFonts';
import {barriersLeftStanding} from './facts/changes';
import type {Findings} from './facts/findings';
import {wordingFor, type Wording} from './facts/wording';
import {markup, Markup} from './html';
import {answerTable} from './parts/answerTable';
import {fixTable} from './parts/fixTable';
import {changeList, historyTable} from './parts/history';
import {Sources} from './parts/sources';
import {categoryScores, firstFixes, verdictBox} from './parts/summary';
import type {HistoryRow, Report} from './Report';
import {reportStyles} from './styles';

function notice(text: string | false): Markup | false {
  return !!text && markup`<p class="notice typed">${text}</p>`;
}

function withFindings(
  wording: Wording,
  report: Report,
  audit: HistoryRow,
  findings: Findings,
): Markup {
  const {t, format} = wording;
  const {history, before, current, photos} = report;
  const writing = {wording, findings, photos, sources: new Sources()};
  const standing = before ? barriersLeftStanding(wording, before, findings) : [];
  const summary = verdictBox(wording, {
    ...audit,
    score: audit.overallScore,
    verdict: findings.verdict,
    gaps: findings.judgement,
    byline: t('report:auditedBy', {
      date: format.date(audit.submittedAt),
      name: format.auditor(audit),
    }),
  });
  return markup`${summary}
${notice(standing.length > 0 && [t('stillStanding'), ...standing].join('\n'))}
${notice(history.findIndex(({id}) => id === audit.id) > 0 && t('report:notLatest'))}
${notice(audit.status === 'void' && t('voiding.done'))}
${notice(!audit.receivedAt && t('report:unsent'))}
${notice(!current && t('report:notCurrent'))}
${categoryScores(wording, findings)}
${firstFixes(wording, findings)}
${fixTable(writing)}
${changeList(wording, before, findings)}
${answerTable(writing)}
${historyTable(wording, history)}
${writing.sources.list(wording)}`;
}

/** All that the list of locations knows. A part of the history would be of another moment, so there is none. */
function withoutFindings(wording: Wording, {location}: Report): Markup {
  const {t, format} = wording;
  const {latestAuditAt, verdict} = location;
  if (!latestAuditAt || !verdict) return markup`${notice(t('report:notAudited'))}`;
  const summary = verdictBox(wording, {
    score: location.latestScore,
    coverage: location.latestCoverage,
    partial: location.latestPartial,
    verdict,
    byline: t('report:audited', {date: format.date(latestAuditAt)}),
  });
  return markup`${summary}${notice(t('report:noAnswers'))}`;
}

/** The whole report as one document that needs no network and may run no script. */
export function reportHtml(report: Report, language: string, fonts: readonly ReportFont[]): string {
  const {location, audit, findings, asOf} = report;
  const wording = wordingFor(language);
  const {t, format} = wording;
  return markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:">
<title>${location.name} - ${t('report:title')}</title>
<style>${new Markup(reportStyles(fonts))}</style>
</head>
<body>
<header>
  <p class="kicker">${t('report:title')}</p>
  <h1>${location.name}</h1>
  <p>${t(`common:locationType.${location.type}`)}${location.address && ` · ${location.address}`}</p>
  <p class="quiet">
    ${coordinateText(location.lat)}, ${coordinateText(location.lng)} ·
    ${t('report:asOf', {time: format.dateTime(asOf)})}
  </p>
</header>
${audit && findings ? withFindings(wording, report, audit, findings) : withoutFindings(wording, report)}
<footer>
  <h2>${t('report:method.title')}</h2>
  <p class="quiet">${t('report:method.scores')} ${t('report:method.barriers')} ${t('notCertificate')}</p>
</footer>
</body>
</html>`.text;
}
