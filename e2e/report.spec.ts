import {inflateSync} from 'node:zlib';
import {expect, test} from './support/fixtures';
import {allowGps, mixedAudit, pins, printedReport} from './support/places';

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
  expect(text).toMatch(/2 of \d+ categories scored · 1 critical barrier/);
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
  await expect(app.button(/^Void audit/)).toBeVisible();
  await expect(app.button(/^Asha Menon/)).toHaveCount(1);
  expect((await auditor.me()).auditCount).toBe(1);
});

test('offline, an audit seen before prints whole, and one never seen says what is missing', async ({
  app,
  page,
  auditor,
}) => {
  for (const [name, lat] of [
    ['Seen', 9.98],
    ['Unseen', 9.99],
  ] as const)
    await auditor.submit((await auditor.addLocation({name, lat})).id, mixedAudit('Add a ramp.'));
  await app.open('map');
  const download = () => printedReport(page, () => app.button('Download PDF').click());
  await pins(page, /^Seen/).click();
  await download();
  await app.waitUntilInstalled();
  await page.context().setOffline(true);
  await page.reload();

  await pins(page, /^Seen/).click();
  expect((await download()).text).toMatch(/Add a ramp\..*First audit Asha Menon/);
  await app.button('Close').click();
  await pins(page, /^Unseen/).click();
  await expect(app.text(/answers of this audit are not on this device/)).toBeVisible();
  expect((await download()).text).toMatch(
    /\d+ \/ 100.*report is incomplete.*1 audit of this location is not listed/,
  );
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
