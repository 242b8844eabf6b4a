import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {oneAtATime} from './oneAtATime';
import {loadReportFonts, type PdfJob, type ReportFace} from './reportFonts';

/** A4 in points. The padding and the ground are for iOS, whose default page is beige. */
const PAGE = {width: 595, height: 842, padding: 36, bgColor: '#FFFFFF'};

/** A file name holds 255 bytes, and a Malayalam letter takes three. */
const NAME_LETTERS = 50;

async function readFont(face: ReportFace): Promise<string> {
  const path = `fonts/${face}.ttf`;
  const base64 = await (Platform.OS === 'android'
    ? RNFS.readFileAssets(path, 'base64')
    : RNFS.readFile(`${RNFS.MainBundlePath}/${path}`, 'base64'));
  return `data:font/ttf;base64,${base64}`;
}

/** The library puts this straight into a path, and Android wants three characters or more. */
function fileNameOf(name: string): string {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words.join('-')].slice(0, NAME_LETTERS).join('')}-audit`;
}

/** Makes the PDF in the cache folder, the one that Android may share from, and opens the share sheet. */
export async function sharePdf({name, html}: PdfJob): Promise<void> {
  // The library has one web view, and drops or refuses a second job.
  const {filePath} = await oneAtATime('device:pdf', async () =>
    generatePDF({
      ...PAGE,
      html: html(await loadReportFonts(readFont)),
      fileName: fileNameOf(name),
      shouldPrintBackgrounds: true,
    }),
  );
  await Share.open({
    url: `file://${encodeURI(filePath)}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
}
