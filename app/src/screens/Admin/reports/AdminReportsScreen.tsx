import {
  PDF_ROW_LIMIT,
  REPORT_FORMATS,
  reportCountSchema,
  type ReportFilter,
  type ReportFormat,
} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Loaded} from '@/components/Loaded';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {offerDownload} from '@/device/download';
import {useApi} from '@/data/services';
import {useAction} from '@/hooks/useAction';
import {check} from '../form/check';
import {TypeField} from '../form/choiceFields';
import {DateField} from '../form/textFields';
import {useCheckedForm} from '../form/useCheckedForm';
import {useFreshRead} from '../useFreshRead';
import {FILTER_RULES, NO_FILTER} from './filter';

const MEDIA_TYPES = {csv: 'text/csv', pdf: 'application/pdf', geojson: 'application/geo+json'};
const EXPORT_TIMEOUT_MS = 300_000;

export function AdminReportsScreen(): ReactElement {
  const {t} = useTranslation('admin');
  const api = useApi();
  const form = useCheckedForm(FILTER_RULES, NO_FILTER, 'onTouched');
  const filter = check(FILTER_RULES, {...NO_FILTER, ...useWatch({control: form.control})}).input;
  const preview = useFreshRead(
    ['report', filter],
    () => api.request({path: '/admin/reports/count', query: filter, schema: reportCountSchema}),
    !!filter,
  );

  const [making, setMaking] = useState<ReportFormat>();
  const exporting = useAction(async (format: ReportFormat, chosen: ReportFilter) => {
    setMaking(format);
    const bytes = await api.request({
      path: '/admin/reports',
      query: {...chosen, format},
      responseType: 'arraybuffer',
      schema: z.instanceof(ArrayBuffer),
      timeoutMs: EXPORT_TIMEOUT_MS,
    });
    const name = ['locations', chosen.type, chosen.from, chosen.to].filter(Boolean).join('_');
    await offerDownload({name: `${name}.${format}`, type: MEDIA_TYPES[format], bytes});
  });

  const count = preview.data?.count;
  const status = !filter
    ? t('reports.waiting')
    : count === undefined
      ? t('reports.counting')
      : t('reports.count', {count});
  const footer = (
    <>
      <Problem of={exporting} />
      {preview.error ? (
        <Loaded read={preview}>{() => null}</Loaded>
      ) : (
        <Text variant="strong" aria-live="polite">
          {status}
        </Text>
      )}
      <ButtonRow>
        {REPORT_FORMATS.map(format => (
          <Button
            key={format}
            icon="download"
            label={t('reports.export', {format: format.toUpperCase()})}
            busy={exporting.busy && making === format}
            onPress={() => void form.handleSubmit(chosen => exporting.run(format, chosen))()}
          />
        ))}
      </ButtonRow>
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={t('reports.title')} footer={footer}>
        {(count ?? 0) > PDF_ROW_LIMIT && (
          <Notice message={t('reports.pdfLimit', {limit: PDF_ROW_LIMIT})} />
        )}
        <TypeField name="type" />
        <DateField name="from" />
        <DateField name="to" />
        <Text variant="hint" color="secondary">
          {t('reports.dates')}
        </Text>
      </Screen>
    </FormProvider>
  );
}
