import {parse} from 'csv-parse/sync';
import {extractText} from 'unpdf';
import {expect} from 'vitest';
import {serverWithLocation} from './setup';

/** The clock starts on 1 March 2027 at 09:00 UTC, with one hospital that has no audit. */
export async function reports() {
  const world = await serverWithLocation();
  const admin = await world.server.signUpAdmin();
  const get = (query: string) => admin.get(`/admin/reports?${query}`);
  return {
    ...world,
    admin,
    get,
    /** The CSV's rows, which the preview must have counted. */
    async rows(query = '') {
      const rows = parse<Record<string, string>>((await get(query)).bytes, {
        bom: true,
        columns: true,
      });
      expect((await admin.get(`/admin/reports/count?${query}`)).body).toEqual({count: rows.length});
      return rows;
    },
    async pdfText(query = '') {
      const {bytes, headers} = await get(`format=pdf&${query}`);
      expect(headers['content-type']).toBe('application/pdf');
      return (await extractText(new Uint8Array(bytes), {mergePages: true})).text.replace(
        /\s+/g,
        ' ',
      );
    },
  };
}
