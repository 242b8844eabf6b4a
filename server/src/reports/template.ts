/** What the template prints. Every value is finished text. */
export interface PrintedReport {
  summary: string;
  totals: string;
  rows: {
    name: string;
    about: string;
    audited: string;
    score: string;
    verdict: string;
    blocked: boolean;
    reaudit: string;
  }[];
  meanScore: string;
  /** A page is wide enough for so many categories. Those that are left get tables of their own. */
  groups: {titles: string[]; scores: string[][]; means: string[]; counts: string[]}[];
}

/** Typst source. */
export const TEMPLATE = `
#let report = json(bytes(sys.inputs.report))
#let title = "Accessibility audit report"
#let quiet = text.with(fill: rgb("#555562"))
#let alarming = text.with(fill: rgb("#C81A1C"), weight: "bold")
// A zero-width space at the end of a line would collapse the Indic syllable before it.
#let wrapping(words) = words.split(str(sym.zws)).join(box())

#set document(title: title)
#set text(
  font: ("Noto Sans", "Noto Sans Malayalam", "Noto Emoji"),
  size: 8.5pt,
  fill: rgb("#232328"),
  lang: "en",
)
#set page(
  paper: "a4",
  flipped: true,
  margin: (x: 14mm, top: 14mm, bottom: 16mm),
  footer: context quiet[#title #h(1fr) Page #counter(page).display()],
)
#show heading: set text(size: 18pt, fill: rgb("#0E64D3"))

= #title

#report.summary

#strong(report.totals)

#quiet[
  The score, from 0 to 100, is the latest audit's; a partial audit left out categories that apply.
  The verdict and the category scores take each category from the newest audit that included it,
  and a star marks one from an earlier audit. A dash is Not scored, and a blank was never included.
]

#let upright(words) = rotate(-90deg, reflow: true, box(width: 27mm, align(left, text(
  size: 7.5pt, weight: "bold", par(leading: 0.4em, wrapping(words)),
))))

#if report.rows.len() == 0 [No location matches these filters.] else {
  for (n, group) in report.groups.enumerate() {
    let main = n == 0
    let lead = if main { 4 } else { 1 }
    let count = group.titles.len()
    let only(..cells) = if main { cells.pos() } else { () }
    if not main { pagebreak() }
    table(
      columns: (4fr, ..only(26mm, 14mm, 3.5fr), ..(9mm,) * count, ..only(3fr)),
      inset: (x, _) => (x: if x >= lead and x < lead + count { 1pt } else { 4pt }, y: 6pt),
      align: (x, y) => (if x >= lead and x < lead + count { center } else { left }) + (
        if y == 0 { bottom } else { top }
      ),
      stroke: (_, y) => (bottom: 0.5pt + rgb("#C8C8D0")),
      fill: (_, y) => if y == 0 or y > report.rows.len() { rgb("#EBF5FF") },
      table.header(
        [*Location*], ..only([*Latest audit*], [*Score*], [*Verdict*]),
        ..group.titles.map(upright), ..only([*Re-audit*]),
      ),
      ..report.rows.zip(group.scores).map(((row, scores)) => (
        [#strong(wrapping(row.name)) \\ #quiet(wrapping(row.about))],
        ..only(
          row.audited, strong(row.score),
          if row.blocked { alarming[#wrapping(row.verdict)] } else [#wrapping(row.verdict)],
        ),
        ..scores, ..only([#wrapping(row.reaudit)]),
      )).flatten(),
      [*Mean*], ..only([], strong(report.meanScore), []), ..group.means.map(strong), ..only([]),
      [Locations scored], ..only([], [], []), ..group.counts, ..only([]),
    )
  }
}
`;
