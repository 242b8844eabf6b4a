import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import type {DraftEditor} from '@/sync';
import {useDraftActions} from './useDrafts';

export function SaveFailure({editor}: {editor: DraftEditor}): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const drafts = useDraftActions();
  return (
    <Notice kind="error" message={t('saveFailed')}>
      <Button kind="outline" label={t('common:retry')} onPress={() => void drafts.save(editor)} />
    </Notice>
  );
}
