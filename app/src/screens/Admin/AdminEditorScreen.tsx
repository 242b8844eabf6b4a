import {
  articleSchema,
  challengeSchema,
  managedQuestionSetSchema,
  newsItemSchema,
} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {ApiError, type Api} from '@/api';
import {Loaded} from '@/components/Loaded';
import {Screen} from '@/components/Screen';
import type {ScreenProps} from '@/navigation/routes';
import {ArticleEditor} from './content/ArticleEditor';
import {ChallengeEditor} from './content/ChallengeEditor';
import {NewsEditor} from './content/NewsEditor';
import {kindOf, type Kind} from './kinds';
import {SetEditor} from './questionSet/SetEditor';
import {loadAll} from './useEntries';
import {useFreshRead} from './useFreshRead';

/** The editor for an item as the server has it now, or for a new item. */
async function loadEditor(
  api: Api,
  kind: Kind,
  id: string | undefined,
): Promise<{editor: ReactElement}> {
  async function find<Item extends {id: string}>(
    schema: z.ZodType<Item>,
  ): Promise<Item | undefined> {
    if (!id) return undefined;
    const item = (await loadAll(api, kind, schema)).find(other => other.id === id);
    if (!item) throw new ApiError('refused', {code: 'not_found'});
    return item;
  }
  switch (kind) {
    case 'news':
      return {editor: <NewsEditor item={await find(newsItemSchema)} />};
    case 'articles':
      return {editor: <ArticleEditor item={await find(articleSchema)} />};
    case 'challenges':
      return {editor: <ChallengeEditor item={await find(challengeSchema)} />};
    case 'question-sets': {
      const path = `/admin/question-sets/${encodeURIComponent(id ?? '')}`;
      return {
        editor: <SetEditor set={await api.request({path, schema: managedQuestionSetSchema})} />,
      };
    }
  }
}

export function AdminEditorScreen({route}: ScreenProps<'AdminEditor'>): ReactElement {
  const {t} = useTranslation('admin');
  const kind = kindOf(route.params);
  const id = route.params?.itemId;
  const read = useFreshRead([route.key, kind, id], api => loadEditor(api, kind, id));
  return (
    read.data?.editor ?? (
      <Screen title={t(`${kind}.title`)}>
        <Loaded read={read}>{() => null}</Loaded>
      </Screen>
    )
  );
}
