import {randomUUID} from 'node:crypto';
import {builtInQuestionSet as set} from '@audit/core/content';
import {parse} from 'csv-parse/sync';
import {expect, test} from 'vitest';
import {reports} from '../../test/reports';
import {auditBody} from '../../test/samples';
import {DAY} from '../time';

const hospital = set.categories.filter(({appliesTo}) => appliesTo.includes('hospital'));
const counter = hospital.filter(({key}) => key === 'service_counters');

/** Yes to everything but the changes, which are by question key. */
function visit(changes: Record<string, object>, categories = hospital) {
  const {answers} = auditBody('', {categories});
  return {categories, answers: answers.map(one => ({...one, ...changes[one.questionKey]}))};
}

const STEPS = {'entrances.step_free': {value: 'no'}};

async function answerRows(admin, query = '') {
  const {bytes} = await admin.get(`/admin/reports/answers?${query}`);
  return parse<Record<string, string>>(bytes, {bom: true, columns: true});
}

test('after a re-audit of the counter alone, every format still names the barrier at the door', async () => {
  const {server, asha, binu, location, rows, pdfText, get} = await reports();
  await asha.submit(location.id, visit(STEPS));
  await server.advance(DAY);
  await binu.submit(location.id, visit({}, counter));

  const expected = {
    latest_partial: 'yes',
    verdict: 'blocked',
    verdict_words: 'No step-free way in',
  };
  expect(await rows()).toMatchObject([
    {...expected, latest_score: '100', standing_barriers: '1', mobility_status: 'blocked'},
  ]);
  const text = await pdfText();
  expect(text).toContain('1 of 1 audited · Has a critical barrier: 1');
  expect(text).toContain(
    '100 partial No step-free way in 81* 100* 100* 100* 100* 100* 100* 100 100*',
  );
  expect(text).toContain('Mean 100 81 100');

  const {body, headers} = await get('format=geojson');
  expect(headers['content-type']).toContain('application/geo+json');
  expect(body).toMatchObject({
    type: 'FeatureCollection',
    features: [
      {
        geometry: {type: 'Point', coordinates: [76.28, 9.98]},
        properties: {...expected, latest_score: 100, reauditor_phone: '+919800000002'},
      },
    ],
  });
  expect((await get('format=geojson&type=park')).body.features).toEqual([]);
});

test('a need that is failed is named', async () => {
  const {asha, location, rows} = await reports();
  const visionOnly = hospital
    .flatMap(one => one.questions)
    .filter(one => one.needs.join() === 'vision');
  await asha.submit(
    location.id,
    visit(Object.fromEntries(visionOnly.map(({key}) => [key, {value: 'no'}]))),
  );
  expect((await rows())[0].verdict_words).toBe('Partly accessible for blind visitors');
});

test("an audit that arrives late never puts the first auditor's phone in a report", async () => {
  const {server, asha, binu, location, rows} = await reports();
  await server.advance(DAY);
  await asha.submit(location.id, {auditorPhone: '+919800000001'});
  await binu.submit(location.id, {at: server.now() - DAY / 2});
  expect(await rows()).toMatchObject([{audit_count: '2', reauditor_phone: ''}]);
});

test('the overview counts audited locations, and each barrier once for a location', async () => {
  const {asha, admin, location} = await reports();
  await asha.addLocation({type: 'park'});
  await asha.submit(location.id, visit({...STEPS, 'lifts.provided': {value: 'no'}}));
  await asha.submit((await asha.addLocation()).id, visit(STEPS));
  expect((await admin.get('/admin/reports/overview')).body).toMatchObject({
    count: 3,
    audited: 2,
    barriers: [
      {words: {en: 'No step-free way in'}, locations: 2},
      {questionKey: 'lifts.provided', locations: 1},
    ],
  });
});

test('every answer comes out, with its measurement, and text stays text', async () => {
  const {server, asha, admin, location} = await reports();
  const fields = visit({
    'entrances.ramp_slope': {value: 'no', measurement: {rise: 150, run: 600}, suggestion: '=1+1'},
    'entrances.door_width': {measurement: 910, note: 'വാതിൽ, "പുതിയത്"\nരണ്ടാം വരി'},
  });
  const {id} = await asha.submit(location.id, fields);
  await asha.post(`/audits/${(await asha.submit(location.id)).id}/void`);
  await server.advance(DAY);
  for (let count = 0; count < 25; count++) await asha.submit(location.id, visit({}, counter));

  expect(await answerRows(admin)).toHaveLength(fields.answers.length + 25 * 5);
  expect(await answerRows(admin, 'type=park')).toEqual([]);
  const rows = await answerRows(admin, 'to=2027-03-01');
  expect(rows).toHaveLength(fields.answers.length);
  expect(rows.filter(row => row.measurement)).toMatchObject([
    {
      audit_id: id,
      location_id: location.id,
      location_name: 'General Hospital',
      category_key: 'entrances',
      spot_name: '',
      question: 'Does the ramp have a gentle slope?',
      value: 'no',
      measurement: '4',
      unit: 'slope',
      rise_mm: '150',
      suggestion: "'=1+1",
    },
    {measurement: '910', unit: 'mm', note: 'വാതിൽ, "പുതിയത്"\nരണ്ടാം വരി'},
  ]);
});

test("an answer's row names its spot", async () => {
  const {asha, admin, location} = await reports();
  const categories = [{...counter[0], spots: {noun: {en: 'counter'}, rule: 'any'}}];
  const {id} = (await admin.post('/admin/question-sets')).body;
  await admin.put(`/admin/question-sets/${id}`, {categories});
  const {version} = (await admin.post(`/admin/question-sets/${id}/publish`)).body;
  const spots = ['Pharmacy', 'Cash'].map(name => ({
    id: randomUUID(),
    categoryKey: 'service_counters',
    name,
  }));
  const answers = spots.flatMap(spot =>
    visit({}, counter).answers.map(one => ({...one, spotId: spot.id})),
  );
  await asha.submit(location.id, {categories, spots, answers, questionSetVersion: version});
  expect((await answerRows(admin)).map(row => row.spot_name)).toEqual(
    ['Pharmacy', 'Cash'].flatMap(name => Array(5).fill(name)),
  );
});
