import {LIST_LIMITS} from '@audit/core';
import {expect, test} from 'vitest';
import {workbook} from '../../test/workbook';
import {outlineList, readList} from './list';

const read = (file: string | Buffer, columns = {}, type?) =>
  readList(Buffer.from(file), columns, type);

const CLEAN = [
  {name: "St. Mary's PHC", type: 'hospital', address: 'MG Road, Kochi', lat: 9.981, lng: 76.28},
  {name: 'ഗവ. സ്കൂൾ', type: 'school', address: '', lat: 10.5, lng: 76.2},
];
const HEAD = 'name,type,address,lat,lng';
const ROWS = [`St. Mary's PHC,hospital,"MG Road, Kochi",9.981,76.28`, 'ഗവ. സ്കൂൾ,school,,10.5,76.2'];
const SHEET = [
  ['Facility Name', 'Facility Type', 'Address', 'Latitude', 'Longitude'],
  ["St. Mary's PHC", 'PHC', 'MG Road, Kochi', 9.981, 76.28],
  [],
  ['ഗവ. സ്കൂൾ', 'School', null, '10,5', 76.2],
];
const others = Array.from({length: 300}, (_, n) => `Note ${n}`).join();

test.each(
  Object.entries({
    plain: [HEAD, ...ROWS].join('\n'),
    'a byte-order mark and mixed line ends': `\ufeff${HEAD}\r\n${ROWS[0]}\n${ROWS[1]}\r`,
    'a title, blank rows and repeated headings': [
      'Facilities, 2026',
      '',
      HEAD,
      ROWS[0],
      ',,,,',
      HEAD,
      ROWS[1],
    ].join('\n'),
    'semicolons, decimal commas and NA': `sep=;\nName;Type;Address;Lat;Long\nSt. Mary's PHC;PHC;MG Road, Kochi;9,981;76,28\nഗവ. സ്കൂൾ;സ്കൂൾ;NA;10,5;76,2`,
    'tabs, spaces and degrees': `LONGITUDE (°E)\tlatitude_dd\t Name of the Institution \tCategory\tAddress\n76°16'48"E\t९.९८१ \t St.  Mary's PHC\tPrimary Health Centre\tMG Road, Kochi\n76.2\t10°30'N\tഗവ. സ്കൂൾ\tSchools\t-`,
    'other names and types': [
      `District Name,Ownership Type,${HEAD.replace('name', 'FacilityName')}`,
      ...ROWS.map(row => `Ernakulam,Public,${row}`),
    ].join('\n'),
    'hundreds of other columns': [HEAD, ...ROWS].map(row => `${others},${row}`).join('\n'),
    'one column for the position': `name,type,address,GPS\nSt. Mary's PHC,hospital,"MG Road, Kochi","9.981, 76.28"\nഗവ. സ്കൂൾ,school,,10.5N 76.2E`,
    'a workbook': workbook({About: [['Read me']], List: [['Facilities'], [], ...SHEET]}),
  }),
)('a list with %s reads clean', async (_, file) => {
  const {places, problems} = await read(file);
  expect([places.map(({place}) => place), problems]).toEqual([CLEAN, []]);
});

test('a row has the number that a spreadsheet shows', async () => {
  const rows = async file => (await read(file)).places.map(({row}) => row);
  expect(await rows(workbook({List: [[], ['Facilities'], ...SHEET]}))).toEqual([4, 6]);
  expect(await rows(`\n${HEAD}\n"Two\nlines",park,,1,2\n\n${ROWS[1]}`)).toEqual([3, 5]);
});

test.each([
  ['NA,park,,9.9,76.2', 'no_name'],
  [`${'x'.repeat(201)},park,,9.9,76.2`, 'long_name'],
  ['A,,,9.9,76.2', 'no_type'],
  ['A,Temple,,9.9,76.2', 'unknown_type'],
  ['A,park,,NA,76.2', 'no_position'],
  ['A,park,,0,0', 'no_position'],
  ['A,park,,76.2,9.9', 'swapped'],
  ['A,park,,94.1,26.7', 'swapped'],
  ['A,park,,north,76.2', 'bad_lat'],
  ['A,park,,9.9,7628', 'bad_lng'],
  ['A,park,,9,9,76,2', 'extra_cells'],
])('the row "%.30s" is left out as %s', async (row, code) => {
  expect(await read([HEAD, row, ROWS[0]].join('\n'))).toMatchObject({
    places: [{row: 3}],
    problems: [{row: 2, code}],
  });
});

test('chosen columns win over guessed ones, and the chosen type fills only the gaps', async () => {
  const file = 'Name,Called,Type,N,E\nOld,New,,9.9,76.2\nOld,Next,park,9.9,76.2';
  const columns = {name: 'called', lat: 'N', lng: 'E'};
  const types = async chosen =>
    (await read(file, chosen, 'school')).places.map(({place}) => `${place.name} ${place.type}`);
  expect(await types(columns)).toEqual(['New school', 'Next park']);
  expect(await types({...columns, type: null})).toEqual(['New school', 'Next school']);
});

test('headings that mean nothing to us are still offered, with their first values', async () => {
  expect(await outlineList(Buffer.from('Survey\nWhat;North;North\nA;9,9;76,2'))).toEqual({
    headings: [
      {heading: 'What', sample: 'A'},
      {heading: 'North', sample: '9,9'},
      {heading: 'North (2)', sample: '76,2'},
    ],
    columns: {name: null, type: null, address: null, lat: null, lng: null},
  });
});

test.each([
  ['encoding', Buffer.from(`${HEAD}\nCafé,park,,1,2`, 'latin1')],
  ['damaged', workbook({List: SHEET}).subarray(0, 200)],
  ['sheets', workbook({Kochi: SHEET, Thrissur: SHEET})],
  ['quotes', `${HEAD}\n"A,park,,1,2\n${ROWS[1]}`],
  ['empty', ''],
  ['empty', HEAD],
  ['columns', 'name,town\nA,Kochi'],
  ['rows', `${HEAD}\n${'A,park,,1,2\n'.repeat(LIST_LIMITS.rows + 1)}`],
])('a file is refused for its %s', async (fault, file) => {
  await expect(read(file)).rejects.toMatchObject({fault});
});
