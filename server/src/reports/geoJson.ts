import type {Column} from './csv';
import type {ReportRow} from './queries';

/** Flat properties, which QGIS and uMap show as a table. */
export async function* geoJsonOf(
  pages: AsyncIterable<ReportRow[]>,
  columns: Column<ReportRow>[],
): AsyncGenerator<string> {
  const feature = (row: ReportRow): string =>
    JSON.stringify({
      type: 'Feature',
      id: row.id,
      geometry: {type: 'Point', coordinates: [row.lng, row.lat]},
      properties: Object.fromEntries(columns.map(([name, cell]) => [name, cell(row) ?? null])),
    });
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const rows of pages) {
    yield separator + rows.map(feature).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}
