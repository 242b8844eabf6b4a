import {importResultSchema, type ImportResult, type ListOutline} from '@audit/core';
import {useId, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Loaded} from '@/components/Loaded';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {refreshLocations} from '@/data/Reads';
import {useApi, useServices} from '@/data/services';
import {useResource} from '@/data/useResource';
import type {UploadPart} from '@/device/types';
import {useAction} from '@/hooks/useAction';
import {postImport, type Mapping} from './calls';
import {ColumnFields} from './ColumnFields';
import {RowGroups} from './RowGroups';

interface Props {
  name: string;
  file: UploadPart;
  outline: ListOutline;
  onAnother: () => void;
}

/** One file, from its columns through the preview to what was imported. */
export function ListImport({name, file, outline, onAnother}: Props): ReactElement {
  const {t} = useTranslation('lists');
  const api = useApi();
  const services = useServices();
  const [mapping, setMapping] = useState<Mapping>({columns: outline.columns});
  const [done, setDone] = useState<ImportResult>();
  const {columns} = mapping;
  const lacking =
    !columns.name || !columns.lat || !columns.lng
      ? 'needColumns'
      : !columns.type && !mapping.type && 'needType';
  const preview = useResource(
    {
      key: ['admin', 'import', useId(), JSON.stringify(mapping)],
      schema: importResultSchema,
      load: client => client.request(postImport(file, mapping, true)),
      stored: false,
    },
    {enabled: !lacking && !done},
  );
  const importing = useAction(async () => {
    setDone(await api.request(postImport(file, mapping, false)));
    void refreshLocations(services);
  });
  const another = <Button kind="secondary" label={t('another')} onPress={onAnother} />;

  if (done) {
    return (
      <Screen key="done" title={t('title')} footer={another}>
        <Notice live kind="success" message={t('done', {...done, faulty: done.problems.length})} />
        <RowGroups result={done} />
      </Screen>
    );
  }
  const count = lacking ? 0 : (preview.data?.created ?? 0);
  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <Problem of={importing} />
          <Button
            label={count > 0 ? t('import', {count}) : t('nothingToImport')}
            disabled={count === 0}
            busy={importing.busy}
            onPress={importing.run}
          />
        </>
      }
    >
      <Section title={t('columns')} hint={name}>
        <ColumnFields headings={outline.headings} mapping={mapping} onChange={setMapping} />
      </Section>
      <Section title={t('preview')}>
        {lacking ? (
          <Notice live kind="warning" message={t(lacking)} />
        ) : (
          <Loaded read={preview}>{result => <RowGroups result={result} />}</Loaded>
        )}
      </Section>
      {another}
    </Screen>
  );
}
