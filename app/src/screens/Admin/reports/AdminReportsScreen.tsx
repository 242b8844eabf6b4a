import {PDF_ROW_LIMIT, reportOverviewSchema, type ReportFilter} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Loaded} from '@/components/Loaded';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {getting} from '@/data/resource';
import {useApi} from '@/data/services';
import {useResource} from '@/data/useResource';
import {offerDownload} from '@/device/download';
import {useAction} from '@/hooks/useAction';
import {check} from '../form/check';
import {TypeField} from '../form/choiceFields';
import {DateField} from '../form/textFields';
import {useCheckedForm} from '../form/useCheckedForm';
import {FILTER_RULES, NO_FILTER} from './filter';
import {Overview} from './Overview';

const EXPORTS = {
  CSV: {path: '/admin/reports', subject: 'locations', format: 'csv', type: 'text/csv'},
  PDF: {path: '/admin/reports', subject: 'locations', format: 'pdf', type: 'application/pdf'},
  GeoJSON: {
    path: '/admin/reports',
    subject: 'locations',
    format: 'geojson',
    type: 'application/geo+json',
  },
  answers: {path: '/admin/reports/answers', subject: 'answers', format: 'csv', type: 'text/csv'},
};
type Export = keyof typeof EXPORTS;

const EXPORT_TIMEOUT_MS = 300_000;

export function AdminReportsScreen(): ReactElement {
  const {t} = useTranslation(['admin', 'lists']);
  const api = useApi();
  const form = useCheckedForm(FILTER_RULES, NO_FILTER, 'onTouched');
  const filter = check(FILTER_RULES, {...NO_FILTER, ...useWatch({control: form.control})}).input;
  const overview = useResource(
    getting('/admin/reports/overview', reportOverviewSchema, {query: filter, stored: false}),
    {enabled: !!filter},
  );

  // A failure belongs to the filter and the count that it met, and goes when either is replaced.
  const situation = JSON.stringify([filter, overview.fetchedAt]);
  const [tried, setTried] = useState<{what: Export; situation: string}>();
  const exporting = useAction(async (what: Export, chosen: ReportFilter) => {
    setTried({what, situation});
    const {path, subject, format, type} = EXPORTS[what];
    const bytes = await api.request({
      path,
      query: {...chosen, format},
      responseType: 'arraybuffer',
      schema: z.instanceof(ArrayBuffer),
      timeoutMs: EXPORT_TIMEOUT_MS,
    });
    const name = [subject, chosen.type, chosen.from, chosen.to].filter(Boolean).join('_');
    await offerDownload({name: `${name}.${format}`, type, bytes});
  });
  const problem = tried?.situation === situation && exporting.problem;
  const button = (what: Export, kind: 'primary' | 'outline'): ReactElement => (
    <Button
      kind={kind}
      icon="download"
      label={what === 'answers' ? t('lists:more.answers') : t('reports.export', {format: what})}
      busy={exporting.busy && tried?.what === what}
      onPress={() => void form.handleSubmit(chosen => exporting.run(what, chosen))()}
    />
  );

  const data = filter && !overview.error ? overview.data : undefined;
  const status = data
    ? t('reports.count', {count: data.count})
    : t(filter ? 'reports.counting' : 'reports.waiting');
  const footer = (
    <>
      {filter && overview.error ? (
        <Loaded read={{...overview, data}}>{() => null}</Loaded>
      ) : (
        <>
          {!!problem && <Notice kind="error" message={problem} />}
          <Text variant="strong" aria-live="polite">
            {status}
          </Text>
        </>
      )}
      <ButtonRow>
        {button('CSV', 'primary')}
        {button('PDF', 'primary')}
      </ButtonRow>
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={t('reports.title')} footer={footer}>
        {(data?.count ?? 0) > PDF_ROW_LIMIT && (
          <Notice message={t('reports.pdfLimit', {limit: PDF_ROW_LIMIT})} />
        )}
        <TypeField name="type" />
        <DateField name="from" />
        <DateField name="to" />
        <Text variant="hint" color="secondary">
          {t('reports.dates')}
        </Text>
        {data && <Overview overview={data} />}
        <Section banded title={t('lists:more.title')} hint={t('lists:more.hint')}>
          {button('answers', 'outline')}
          {button('GeoJSON', 'outline')}
        </Section>
      </Screen>
    </FormProvider>
  );
}
