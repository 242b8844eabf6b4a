/** What the template prints. Every value is finished text. */
export interface PrintedReport {
  summary: string;
  rows: {
    name: string;
    address: string;
    type: string;
    date: string;
    score: string;
    coverage: string;
    barriers: string;
    categories: string;
    reaudit: string;
  }[];
}

/** Typst source. */
export const TEMPLATE = `
#let report = json(bytes(sys.inputs.report))
#let title = "Accessibility audit report"
#let quiet = text.with(fill: rgb("#555562"))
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

#quiet[
  Scores run from 0 to 100 and come from each location's latest audit. Coverage is the categories
  scored, of those that apply. A critical barrier is a critical question answered No.
]

#if report.rows.len() == 0 [No location matches these filters.] else {
  table(
    columns: (3fr, 22mm, 21mm, 17mm, 18mm, 17mm, 3fr, 2fr),
    inset: (x: 5pt, y: 6pt),
    stroke: (_, y) => (bottom: 0.5pt + rgb("#C8C8D0")),
    fill: (_, y) => if y == 0 { rgb("#EBF5FF") },
    table.header(
      [*Location*], [*Type*], [*Latest audit*], [*Score*], [*Coverage*], [*Critical barriers*],
      [*Category scores*], [*Re-audit*],
    ),
    ..report.rows.map(row => (
      [#strong(wrapping(row.name)) #if row.address != "" [\\ #quiet(wrapping(row.address))]],
      row.type, row.date, strong(row.score), row.coverage, row.barriers,
      // A row stays on one page, unless it may be taller than one.
      table.cell(quiet[#wrapping(row.categories)], breakable: row.categories.len() > 1000),
      [#wrapping(row.reaudit)],
    )).flatten(),
  )
}
`;
