import type {ReportFont} from '../device/reportFonts';
import {colors} from '../theme/tokens';

const BANDS = (['red', 'amber', 'green', 'grey'] as const).map(
  band => `.${band} {--ink: ${colors[band]}; --tint: ${colors[`${band}-tint`]}}`,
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
  font: 10pt/1.5 ${families};
  color: ${colors.body};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1 {font-size: 21pt; line-height: 1.35; color: ${colors.heading}}
h2 {font-size: 13pt; margin: 18pt 0 5pt; color: ${colors.heading}}
h3 {font-size: 10.5pt}
h2, h2 + p, h3 {break-after: avoid; page-break-after: avoid}
tr, li, .summary, footer {break-inside: avoid; page-break-inside: avoid}
header {border-top: 4pt solid ${colors.primary}; padding-top: 9pt}
.kicker {color: ${colors.primary}; font-weight: 700}
.quiet {color: ${colors.secondary}; font-size: 9pt}
.typed {white-space: pre-wrap}
.notice {margin-top: 10pt; padding: 6pt 9pt; border: 1pt solid ${colors.amber}; border-radius: 4pt}
.summary {
  display: flex;
  align-items: center;
  margin-top: 13pt;
  padding: 11pt 16pt;
  border: 1pt solid var(--ink);
  border-radius: 8pt;
  background: var(--tint);
}
.total {flex: none; margin-right: 18pt; color: var(--ink); white-space: nowrap}
.total b {font-size: 36pt; line-height: 1.2}
.verdict {font-size: 14pt; font-weight: 700; color: var(--ink)}
table {width: 100%; border-collapse: collapse}
th, td {padding: 4pt 10pt 4pt 0; border-bottom: 0.5pt solid ${colors['grey-tint']}; text-align: left}
tbody th {font-weight: 400}
thead th {font-size: 9pt; color: ${colors.secondary}; border-color: ${colors.outline}}
.scores th {width: 44%}
.figure {width: 1%; padding-right: 0; font-weight: 700; color: var(--ink); text-align: right; white-space: nowrap}
.whole {white-space: nowrap}
.track {border-top: 10px solid ${colors['grey-tint']}}
.bar {margin-top: -10px; border-top: 10px solid var(--ink)}
ol {padding-left: 22pt}
li {padding: 7pt 0; border-bottom: 0.5pt solid ${colors['grey-tint']}}
li::marker {font-weight: 700}
.critical {color: ${colors.red}}
.said {margin-top: 3pt; padding-left: 7pt; border-left: 2pt solid ${colors.primary}}`;
}
