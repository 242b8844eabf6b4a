import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDraftEditor} from './useDraftEditor';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {DraftEditor} from '@/sync';
import {EmptyState} from '@/components/EmptyState';
import {Loaded} from '@/components/Loaded';
import {Screen} from '@/components/Screen';

interface Props {
  draftId: string;
  children: (editor: DraftEditor) => ReactElement;
}

function Gone(): ReactElement {
  const {t} = useTranslation('survey');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('title')}>
      <EmptyState
        message={t('gone')}
        action={{label: t('goHome'), onPress: () => navigation.popTo('Tabs')}}
      />
    </Screen>
  );
}

/** Opens a draft, and stands in for its screen while it loads or once it is gone. */
export function DraftScreen({draftId, children}: Props): ReactElement {
  const {t} = useTranslation('survey');
  const {editor, ...read} = useDraftEditor(draftId);
  if (editor) return <Fragment key={draftId + editor.set.id}>{children(editor)}</Fragment>;
  if (!read.loading && !read.error) return <Gone />;
  return (
    <Screen title={t('title')}>
      <Loaded read={{...read, data: editor}}>{() => null}</Loaded>
    </Screen>
  );
}
