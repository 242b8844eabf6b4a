import type {ReportFont} from '../device/reportFonts';
import {colors} from '../theme/tokens';

/** A score's bands, and the statuses of a verdict that share their colours. */
const TONES = [
  ['red', '.red, .blocked, .poor'],
  ['amber', '.amber, .limited'],
  ['green', '.green, .good'],
  ['grey', '.grey, .unchecked'],
] as const;
const BANDS = TONES.map(
  ([tone, classes]) => `${classes} {--ink: ${colors[tone]}; --tint: ${colors[`${tone}-tint`]}}`,
);

/** Bars and rules are borders, which print even where a web view drops backgrounds. */
export function reportStyles(fonts: readonly ReportFont[]): string {
  const faces = fonts.map(
    ({family, weight, dataUri}) =>
      `@font-face {font-family: ${family}; font-weight: ${weight}; src: url(${dataUri})}`,
  );
  const families = `${[...new Set(fonts.map(({family}) => family))].join(', ')}, sans-serif`;
  return `${faces.join('\n')}
${BANDS.join('\n')}
@page {
  size: A4;
  margin: 16mm 17mm 18mm;
  @bottom-right {
    content: counter(page) " / " counter(pages);
    font: 8pt ${families};
    color: ${colors.secondary};
  }
}
* {margin: 0; padding: 0; box-sizing: border-box}
body {
  padding: 0 1pt;
  font: 9.5pt/1.45 ${families};
  color: ${colors.body};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
body:lang(ml) {font-size: 8.5pt}
h1 {font-size: 20pt; line-height: 1.35; color: ${colors.heading}}
h2 {font-size: 1.3em; margin: 14pt 0 4pt; color: ${colors.heading}}
h2 + p {margin-bottom: 4pt}
h2, h2 + p, thead {break-after: avoid; page-break-after: avoid}
tr, li, .summary, .score, .fixes tbody, footer {break-inside: avoid; page-break-inside: avoid}
.new-page {margin-top: 0; break-before: page; page-break-before: always}
header {border-top: 4pt solid ${colors.primary}; padding-top: 8pt}
.kicker {color: ${colors.primary}; font-weight: 700}
.quiet, .cite {color: ${colors.secondary}; font-weight: 400}
.typed {white-space: pre-wrap}
.whole, .cite {white-space: nowrap}
.partial {color: ${colors.amber}}
.critical, .no {color: ${colors.red}; font-weight: 700}
.notice {margin-top: 8pt; padding: 5pt 9pt; border: 1pt solid ${colors.amber}; border-radius: 4pt}
.summary {
  display: flex;
  align-items: center;
  margin-top: 11pt;
  padding: 10pt 14pt;
  border: 1.5pt solid var(--ink);
  border-radius: 8pt;
  background: var(--tint);
}
.total {
  flex: none;
  margin-right: 14pt;
  padding: 4pt 10pt;
  border-radius: 6pt;
  background: ${colors.white};
  color: var(--ink);
  text-align: center;
}
.total b {font-size: 28pt; line-height: 1.2}
.verdict {font-size: 1.7em; line-height: 1.35; font-weight: 700; color: var(--ink)}
.scores {display: flex; flex-wrap: wrap; justify-content: space-between; align-items: flex-end}
.score {width: 47.5%; margin-bottom: 5pt}
.score p {display: flex; justify-content: space-between}
.score b {margin-left: 6pt; color: var(--ink)}
.track {border-top: 6px solid ${colors['grey-tint']}}
.bar {margin-top: -6px; border-top: 6px solid var(--ink)}
ol {padding-left: 22pt}
ul {padding-left: 15pt}
ol li {margin-bottom: 4pt}
ol li::marker {font-weight: 700}
table {width: 100%; border-collapse: collapse; font-size: 0.92em}
th, td {padding: 3pt 8pt 3pt 0; text-align: left; vertical-align: top}
tr {border-top: 0.5pt solid ${colors['grey-tint']}}
thead tr {border-top: 0; border-bottom: 0.5pt solid ${colors.outline}}
td p + p {margin-top: 2pt}
.figure {width: 1%; font-weight: 700; color: var(--ink); white-space: nowrap}
.fixes {table-layout: fixed}
.number {width: 5%}
.spot {width: 22%}
.found {width: 23%}
.effort {width: 15%}
.group {padding-top: 9pt; font-size: 1.15em}
.more {border-top: 0}
.answers {margin-bottom: 8pt}
.answers th {color: ${colors.primary}}
.answers p {margin-top: 1pt; padding-left: 6pt; border-left: 2pt solid ${colors['grey-tint']}}
.answer {width: 26%}
.history td {overflow-wrap: break-word}
.history td:nth-child(3) {overflow-wrap: anywhere}
.photos img, .absent {display: inline-block; margin: 3pt 3pt 3pt 0; vertical-align: top}
.photos img {max-width: 36mm; max-height: 36mm}
.absent {width: 36mm; padding: 4pt; border: 0.5pt dashed ${colors.outline}; color: ${colors.secondary}}
.sources {margin-top: 4pt; font-size: 0.92em}`;
}
