export interface ReportFont {
  family: string;
  weight: number;
  dataUri: string;
}

export interface PdfJob {
  /** Names the file. Any text will do. */
  name: string;
  html(fonts: readonly ReportFont[]): string;
}

const FAMILIES = ['NotoSansMalayalam', 'NotoSansDevanagari'] as const;
const WEIGHTS = [
  ['Regular', 400],
  ['Bold', 700],
] as const;

export type ReportFace = `${(typeof FAMILIES)[number]}-${(typeof WEIGHTS)[number][0]}`;

/** Both scripts in every report, since a name may be in either. They hold Latin too, at a tenth of Pretendard's size. */
export function loadReportFonts(
  read: (face: ReportFace) => Promise<string>,
): Promise<ReportFont[]> {
  return Promise.all(
    FAMILIES.flatMap(family =>
      WEIGHTS.map(async ([style, weight]) => ({
        family,
        weight,
        dataUri: await read(`${family}-${style}`),
      })),
    ),
  );
}

/** About 300 dots an inch at the size that the report prints a photo. */
export const PRINTED_PHOTO = {edge: 480, quality: 0.7};
