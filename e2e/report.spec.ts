import {inflateSync} from 'node:zlib';
import sharp from 'sharp';
import {extractText} from 'unpdf';
import {plainJpeg} from '../server/test/samples';
import {expect, test} from './support/fixtures';
import {allowGps, mixedAudit, pins, printedReport} from './support/places';
import {districtHospital, newIds, submitWalk} from './support/results';

test('acceptance 10: Download PDF on a pin gives the category scores and suggestions', async ({
  app,
  page,
  site,
  auditor,
}) => {
  const name = '<img src=x> & "Sons" Hospital';
  const suggestion = 'Build a ramp </p><script>here</script>.';
  const {id} = await auditor.addLocation({name});
  await auditor.submit(id, {value: 'no'});
  const other = await site.signUp({displayName: 'Binu <b>K</b>', phone: '+919800000002'});
  const {categoryScores, overallScore} = await other.submit(id, mixedAudit(suggestion));
  await app.open('map');
  await pins(page).click();
  const {text} = await printedReport(page, () => app.button('Download PDF').click());

  expect(text).toContain(name);
  expect(text).toContain(`${overallScore} / 100`);
  expect(text).toContain(`Entrances ${categoryScores.entrances} Parking ${categoryScores.parking}`);
  expect(text).toMatch(
    /partial No step-free way in 1 critical barrier.*2 of \d+ categories scored/,
  );
  expect(text).toContain(`suggestion: ${suggestion}`);
  expect(text).toContain('Re-audit Binu <b>K</b> +919800000002');
  expect(text).toContain('First audit Asha Menon – 0');
  expect(text).toContain('Data as of');
});

test('a location and audit made offline have a pin, a history and a PDF at once', async ({
  app,
  page,
  auditor,
}) => {
  await allowGps(page);
  await app.waitUntilInstalled();
  await page.context().setOffline(true);
  await app.open('new-location');
  await expect(app.field('Latitude')).toHaveValue('9.981600');
  await app.field('Name').fill('Town clinic');
  await page.getByRole('radio', {name: 'Hospital'}).check();
  await app.button('Save and continue').click();
  await app.survey.start(['Entrances']);
  await app.survey.answerCategory('Partial');
  await app.survey.reviewAndSubmit();
  const {text} = await printedReport(page, () => app.button('Download PDF').click());
  expect(text).toMatch(/had not reached the server.*Entrances 50.*First audit Asha Menon/);

  await app.open('map');
  await expect(pins(page, 'Town clinic')).toHaveText('50');
  await pins(page).click();
  await app.button('View').click();
  await expect(app.button(/^Asha Menon.*Not sent yet/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(app.button(/Not sent yet/)).toHaveCount(0);
  await expect(app.button(/^Asha Menon/)).toHaveCount(1);
  expect((await auditor.me()).auditCount).toBe(1);
});

test('offline, a location that was never opened prints whole, and one not kept says what is missing', async ({
  app,
  page,
  auditor,
}) => {
  await app.waitUntilInstalled();
  // With the app closed, so that its next launch is the first to learn of these.
  await page.goto('about:blank');
  const kept = await auditor.addLocation({name: 'Kept', lat: 9.98});
  const lost = await auditor.addLocation({name: 'Lost', lat: 9.99});
  await page.context().route(`**/locations/${lost.id}/record`, route => route.abort());
  for (let count = 0; count < 60; count++) await auditor.submit(kept.id, {value: 'partial'});
  const photoIds = newIds(1);
  await submitWalk(auditor, kept.id, {answers: {'lifts.provided': {value: 'no', photoIds}}}, () =>
    plainJpeg(),
  );
  await submitWalk(auditor, lost.id, {answers: {'restrooms.provided': 'no'}});
  const fetched = page.waitForResponse(`**/locations/${kept.id}/record`);
  await app.open('map');
  await (await fetched).finished();
  await pins(page, /^Kept/).waitFor();
  await page.context().setOffline(true);

  const download = () => printedReport(page, () => app.button('Download PDF').click());
  await pins(page, /^Kept/).click();
  const {text} = await download();
  expect(text).toMatch(/Every fix.*A photo is not on this device.*Every answer/);
  expect(text.match(/(Re-audit|First audit) Asha Menon/g)).toHaveLength(61);
  await app.button('Close').click();
  await pins(page, /^Lost/).click();
  expect((await download()).text).toMatch(/\d+ \/ 100 No accessible toilet.*report is incomplete/);
});

test('a report of 60 photos is made offline, and stays under 8 MB', async ({
  app,
  page,
  auditor,
}) => {
  // Noise at the printed size, which no real photo outweighs.
  const noise = {type: 'gaussian', mean: 128, sigma: 60} as const;
  const photo = async (number: number) => ({
    name: `${number}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await sharp({create: {width: 480, height: 360, channels: 3, background: 'grey', noise}})
      .jpeg()
      .toBuffer(),
  });
  await app.waitUntilInstalled();
  await app.startAudit(await auditor.addLocation(), ['Entrances', 'Parking']);
  await page.context().setOffline(true);
  for (const cards of [7, 5]) {
    await app.survey.answerCategory('Partial');
    for (let card = 0; card < cards; card++) {
      await app.survey.attach(card, await Promise.all([1, 2, 3, 4, 5].map(photo)));
      await app.survey.card(card).getByRole('button', {name: 'View photo 5'}).waitFor();
    }
    if (cards === 7) await app.survey.next();
  }
  await app.survey.reviewAndSubmit();
  const {html, bytes} = await printedReport(page, () => app.button('Download PDF').click());
  expect(html.match(/<img /g)).toHaveLength(60);
  expect(bytes.length).toBeGreaterThan(2_000_000);
  expect(bytes.length).toBeLessThan(8_000_000);
});

test.describe('of the second edition', () => {
  test.use({edition: 'latest'});

  test('a many-spot hospital’s report has a row to build from, every note, and each source once', async ({
    app,
    page,
    auditor,
  }) => {
    const {id} = await auditor.addLocation();
    await submitWalk(auditor, id, {});
    await submitWalk(auditor, id, districtHospital(), () => plainJpeg());
    await app.open(`location-detail?locationId=${id}`);
    const {text, html, pdf} = await printedReport(page, () => app.button('Download PDF').click());

    const [first] = (await extractText(pdf)).text;
    expect(first.replace(/\s+/g, ' ')).toMatch(
      /out of order.*Category scores.*What to fix first.*Lifts · Maternity.*More that costs nothing/,
    );
    expect(text).toMatch(
      /Entrances · OP block Does the ramp .*? Measured: 1:6 .*? Required: 1:12 or gentler \[\d+\] Building work/,
    );
    expect(text).toMatch(
      /Since the previous audit.*Every answer.*Open all night.*Audit history.*Sources/,
    );
    expect(text).toContain('880 mm, which counts as Partial. The auditor answered Yes.');
    expect(text.match(/Audit checklist citing/g)).toHaveLength(1);
    expect(text.indexOf('second-hand')).toBeGreaterThan(text.indexOf('Sources'));
    expect(html.match(/<img /g)).toHaveLength(4);
  });
});

/** The glyphs that a PDF draws for a syllable, which Chromium labels with its text: one in the font's map, several in a span. */
function glyphsOf(syllable: string, pdf: Buffer): string[] {
  const streams = [...pdf.toString('latin1').matchAll(/stream\n(.*?)\nendstream/gs)];
  const drawn = streams.map(([, data]) => inflateSync(Buffer.from(data, 'latin1'))).join('');
  const label = Buffer.from(syllable, 'utf16le').swap16().toString('hex').toUpperCase();
  const [, single] = new RegExp(`<(\\w{4})> <${label}>`).exec(drawn) ?? [];
  if (single) return [single];
  const span = new RegExp(`/ActualText <FEFF${label}>(.*?)EMC`, 's').exec(drawn)?.[1] ?? '';
  return [...span.matchAll(/<(\w+)> Tj/g)].flatMap(([, codes]) => codes.match(/.{4}/g) ?? []);
}

test('a Malayalam report is shaped by its embedded font', async ({app, page, site}) => {
  const auditor = await site.signUp({language: 'ml'});
  await auditor.submit((await auditor.addLocation({name: 'ക്ക ന്റ കൊ കെ കാ'})).id, mixedAudit('रैंप'));
  await app.signIn(auditor);
  await app.open('map');
  await pins(page).click();
  const {bytes, html} = await printedReport(page, () => app.button('PDF ഡൗൺലോഡ്').click());

  expect(html).toContain('പ്രാപ്യതാ ഓഡിറ്റ് റിപ്പോർട്ട്');
  const fonts = bytes.toString('latin1').match(/(?<=\/FontName \/\w{6}\+)\w+/g);
  expect(new Set(fonts)).toEqual(new Set(['NotoSansMalayalam', 'NotoSansDevanagari']));
  // A conjunct is one glyph, and the two halves of the vowel ൊ stand either side of its consonant.
  expect(glyphsOf('ക്ക', bytes)).toHaveLength(1);
  expect(glyphsOf('ന്റ', bytes)).toHaveLength(1);
  const [e, ka] = glyphsOf('കെ', bytes);
  const [sameKa, aa] = glyphsOf('കാ', bytes);
  expect(sameKa).toBe(ka);
  expect(glyphsOf('കൊ', bytes)).toEqual([e, ka, aa]);
});
