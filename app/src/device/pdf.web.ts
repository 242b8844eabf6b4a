import devanagariBold from '@/theme/fonts/NotoSansDevanagari-Bold.woff2';
import devanagari from '@/theme/fonts/NotoSansDevanagari-Regular.woff2';
import malayalamBold from '@/theme/fonts/NotoSansMalayalam-Bold.woff2';
import malayalam from '@/theme/fonts/NotoSansMalayalam-Regular.woff2';
import {loadReportFonts, type PdfJob, type ReportFace} from './reportFonts';

const FONT_URLS: Record<ReportFace, string> = {
  'NotoSansDevanagari-Regular': devanagari,
  'NotoSansDevanagari-Bold': devanagariBold,
  'NotoSansMalayalam-Regular': malayalam,
  'NotoSansMalayalam-Bold': malayalamBold,
};

async function readFont(face: ReportFace): Promise<string> {
  const blob = await (await fetch(FONT_URLS[face])).blob();
  const reader = new FileReader();
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([blob], {type: 'font/woff2'}));
  });
}

let frame: HTMLIFrameElement | undefined;

/** Opens the print dialog, where "Save as PDF" is a destination. */
export async function sharePdf({name, html}: PdfJob): Promise<void> {
  const srcdoc = html(await loadReportFonts(readFont));
  // Phones' browsers go on printing after `afterprint`, so a frame stays until the next replaces it.
  frame?.remove();
  const made = Object.assign(document.createElement('iframe'), {srcdoc, title: name, inert: true});
  frame = made;
  made.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise(resolve => {
    made.onload = resolve;
    document.body.append(made);
  });
  const page = made.contentWindow;
  if (!page) return;
  await Promise.all([...page.document.fonts].map(font => font.load()));

  // The browser names the file after the outer page.
  const {title} = document;
  document.title = page.document.title;
  page.print();
  document.title = title;
}
