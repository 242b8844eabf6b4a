import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {sweepLeftovers} from './leftovers';
import {oneAtATime} from './oneAtATime';
import {loadReportFonts, type PdfJob, type ReportFace} from './reportFonts';

/** A4 in points. The padding and the ground are for iOS, whose default page is beige. */
const PAGE = {width: 595, height: 842, padding: 36, bgColor: '#FFFFFF'};

/** A file name holds 255 bytes, and a Malayalam letter takes three. */
const NAME_LETTERS = 50;

/** iOS never answers if the page fails to load. Android gives up by itself after 30 seconds. */
const TIMEOUT_MS = 45_000;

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

/** `shouldPrintBackgrounds` is left out: on iOS the library sets it off the main thread. */
function generate(html: string, fileName: string): Promise<{filePath: string}> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The PDF was not finished')), TIMEOUT_MS);
    generatePDF({...PAGE, html, fileName})
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Makes the PDF in the cache folder, the one that Android may share from, and opens the share sheet. */
export async function sharePdf({name, html}: PdfJob): Promise<void> {
  // The library has one web view, and drops or refuses a second job.
  const {filePath} = await oneAtATime('device:pdf', async () => {
    await sweepLeftovers();
    return generate(html(await loadReportFonts(readFont)), fileNameOf(name));
  });
  await Share.open({
    url: `file://${encodeURI(filePath)}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
}
