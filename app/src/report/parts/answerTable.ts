import type {Finding} from '@audit/core';
import {answerWord, evidenceOf} from '../facts/answers';
import {keyOf, membersOf} from '../facts/fixes';
import {markup, type Markup} from '../html';
import {fact, pictures, recorded, type Writing} from './evidence';

/** A fix's photos are printed once, in its own row, which the answer points to. */
function answerRow(writing: Writing, finding: Finding, fixNumber: number | undefined): Markup {
  const {wording, findings} = writing;
  const {t, localize} = wording;
  const evidence = evidenceOf(wording, findings, finding);
  const rest = fixNumber
    ? false
    : [fact(t('suggestion'), evidence?.suggestion), pictures(writing, evidence?.photoIds ?? [])];
  return markup`<tr>
  <td>${localize(finding.question.text)}${recorded(wording, evidence)}${rest}</td>
  <td class="whole answer"><b class="${findings.answerTo(finding)?.value}">${answerWord(wording, findings, finding)}</b>
    ${fixNumber && markup`<span class="quiet">${t('report:fixes.see', {number: fixNumber})}</span>`}</td>
</tr>`;
}

export function answerTable(writing: Writing): Markup {
  const {wording, findings} = writing;
  const {t, format} = wording;
  const fixNumbers = new Map(
    findings.fixes.flatMap((fix, index) =>
      membersOf(fix).map(member => [keyOf(member), index + 1]),
    ),
  );
  const tables = findings.sections.flatMap(section => {
    const {category, spots, audit} = section;
    return spots.map(spot => {
      const title = [
        format.place(section, spot?.id),
        findings.mixed && format.date(audit.submittedAt),
      ];
      const rows = category.questions.map(question => {
        const finding = {category, spot, question};
        return answerRow(writing, finding, fixNumbers.get(keyOf(finding)));
      });
      return markup`<table class="answers">
<thead><tr><th colspan="2">${title.filter(Boolean).join(' · ')}</th></tr></thead>
<tbody>${rows}</tbody></table>`;
    });
  });
  return markup`<h2>${t('report:answers')}</h2>${tables}`;
}
