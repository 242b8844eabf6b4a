import {PDF_ROW_LIMIT} from '@audit/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addManyLocations} from '../../test/manyLocations';
import {reports} from '../../test/reports';
import {DAY, HOUR} from '../time';
import {dateWriter, selectionOf} from './selection';

test('acceptance 11: a report filtered to hospitals holds only hospitals, in both formats', async () => {
  const {asha, rows, pdfText} = await reports();
  await asha.addLocation({name: 'Town School', type: 'school'});
  expect((await rows('type=hospital')).map(row => row.name)).toEqual(['General Hospital']);
  const text = await pdfText('type=hospital');
  expect(text).toContain('General Hospital Hospital No audit');
  expect(text).not.toContain('School');
});

test('empty filters mean none, and a deleted location is left out', async () => {
  const {asha, rows} = await reports();
  await asha.addLocation({type: 'park'});
  await asha.delete(`/locations/${(await asha.addLocation()).id}`);
  expect(await rows('type=&from=&to=&timeZone=&format=')).toHaveLength(2);
});

test('a row has the latest audit, and names its auditor only while it is a re-audit', async () => {
  const {server, asha, binu, admin, location, rows, pdfText} = await reports();
  await asha.submit(location.id, {value: 'yes'});
  await server.advance(DAY);
  const second = await binu.submit(location.id, {value: 'no'});
  expect(await rows()).toMatchObject([
    {
      audit_count: '2',
      latest_audit_date: '2027-03-02',
      latest_score: '0',
      score_entrances: '0',
      categories_scored: '1',
      categories_applicable: String(second.coverage.applicable),
      critical_barriers: String(second.criticalBarriers),
      reauditor_name: 'Binu',
      reauditor_phone: "'+919800000002",
      previous_audit_date: '2027-03-01',
      previous_score: '100',
    },
  ]);
  expect(await pdfText()).toContain(
    `2027-03-02 1 of ${second.coverage.applicable} scored 0 partial No step-free way in, and 1 more 0 Binu +919800000002 Before: 100, on 2027-03-01`,
  );

  await admin.post(`/audits/${second.id}/void`, {});
  expect(await rows()).toMatchObject([
    {latest_score: '100', reauditor_name: '', reauditor_phone: '', previous_score: ''},
  ]);
  expect(await pdfText()).not.toMatch(/Asha|Binu|\+91/);
});

test("dates select on the latest audit, both ends included, in the admin's time zone", async () => {
  const {server, asha, location, rows} = await reports();
  await asha.addLocation({name: 'Never audited'});
  await asha.submit(location.id);
  await server.advance(2 * DAY + 9.5 * HOUR);
  await asha.submit(location.id); // 3 March at 18:30 UTC, which is midnight in India.

  for (const [query, dates] of Object.entries({
    'to=2027-03-02': [],
    'from=2027-03-03&to=2027-03-03': ['2027-03-03'],
    'to=2027-03-03&timeZone=Asia/Kolkata': [],
    'from=2027-03-04&to=2027-03-04&timeZone=asia/calcutta': ['2027-03-04'],
    'from=2027-03-03T18:30:00Z&to=2027-03-04T00:00:00%2B05:30': ['2027-03-03'],
    'from=2027-03-03T18:30:00.001Z': [],
  }))
    expect(
      (await rows(query)).map(row => row.latest_audit_date),
      query,
    ).toEqual(dates);
});

test('a day covers exactly the moments that bear its date, also where clocks change', () => {
  const zones = fc.constantFrom(
    'Asia/Kolkata',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Africa/Cairo',
  );
  const times = fc
    .integer({min: 0, max: 364})
    .map(day => Date.parse('2024-01-01T12:00Z') + day * DAY);
  fc.assert(
    fc.property(zones, times, (timeZone, time) => {
      const dateOf = dateWriter(timeZone);
      const day = dateOf(time);
      const {first = NaN, last = NaN} = selectionOf({from: day, to: day, timeZone});
      expect([first - 1, first, last, last + 1].map(at => dateOf(at) === day)).toEqual([
        false,
        true,
        true,
        false,
      ]);
    }),
    // On that day Santiago has no midnight.
    {seed: 1, examples: [['America/Santiago', Date.parse('2024-09-08T12:00Z')]]},
  );
});

test.each([
  ['from=2027-02-30', 'from'],
  ['to=31/01/2027', 'such as 2027-01-31'],
  ['from=2027-03-02&to=2027-03-01', 'later than'],
  ['timeZone=India', 'such as Asia/Kolkata'],
  ['type=clinic', 'type'],
  ['format=xlsx', 'format'],
])('%s is refused with its cause', async (query, cause) => {
  const {status, body} = await (await reports()).get(query);
  expect([status, body.message]).toEqual([400, expect.stringContaining(cause)]);
});

test('a CSV opens in Excel: Malayalam, quotes and line breaks survive, and formulas and phones stay text', async () => {
  const {server, asha, binu, get, rows} = await reports();
  const address = 'എറണാകുളം, "പഴയ" റോഡ്\nരണ്ടാം നില';
  const park = await asha.addLocation({type: 'park', name: '=1+1', address, lat: -9.5});
  await asha.submit(park.id);
  await server.advance(HOUR);
  await binu.submit(park.id, {auditorName: '@SUM(A1)', auditorPhone: '04842361251'});
  await asha.addLocation({type: 'other', name: 'Gate;=1+1', address: '+91 Road'});

  const {bytes, headers} = await get('format=csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(headers['content-disposition']).toBe(
    'attachment; filename="locations-all-2027-03-01.csv"',
  );
  expect(bytes.toString()).toContain('"എറണാകുളം, ""പഴയ"" റോഡ്\nരണ്ടാം നില",-9.5,');
  expect(bytes.toString()).toContain(`"Gate;=1+1",other,'+91 Road,`);
  expect(await rows('type=park')).toMatchObject([
    {name: "'=1+1", address, reauditor_name: "'@SUM(A1)", reauditor_phone: "'04842361251"},
  ]);
});

test('a report of many pages has every location once, and past the limit the PDF points to CSV', async () => {
  const {server, rows, get} = await reports();
  await addManyLocations(server.context.db, PDF_ROW_LIMIT);
  expect(new Set((await rows()).map(row => row.id)).size).toBe(PDF_ROW_LIMIT + 1);
  expect(await rows('type=school')).toHaveLength(PDF_ROW_LIMIT / 2);
  expect(await get('format=pdf')).toMatchObject({
    status: 422,
    body: {code: 'report_too_large', message: expect.stringContaining(String(PDF_ROW_LIMIT))},
  });
});

test('a PDF keeps Malayalam, Hindi, emoji and markup as text, in fonts of its own', async () => {
  const {asha, get, pdfText} = await reports();
  const names = ['നഗരസഭ', 'नगर भवन', 'Ramp ♿ 🏥', '#panic() *a* $x$ ] <b>'];
  for (const name of [...names, '\u{10fffd}']) await asha.addLocation({name});
  const text = await pdfText();
  for (const name of names) expect(text).toContain(name);
  const {bytes} = await get('format=pdf');
  for (const font of ['NotoSansMalayalam-Bold', 'NotoEmoji'])
    expect(bytes.includes(font), font).toBe(true);
});

test('an empty report says so', async () => {
  const {rows, pdfText} = await reports();
  expect(await rows('type=park')).toEqual([]);
  expect(await pdfText('type=park')).toContain('No location matches these filters.');
});
