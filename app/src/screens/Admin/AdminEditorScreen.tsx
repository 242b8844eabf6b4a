import type {Article, Challenge, ManagedQuestionSet, NewsItem} from '@audit/core';
import {useId, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '@/components/Loaded';
import {Screen} from '@/components/Screen';
import {useResource} from '@/data/useResource';
import type {ScreenProps} from '@/navigation/routes';
import {ArticleEditor} from './content/ArticleEditor';
import {ChallengeEditor} from './content/ChallengeEditor';
import {NewsEditor} from './content/NewsEditor';
import {kindOf, loadItem, SCHEMAS, type Item, type Kind} from './kinds';
import {PublishedSet} from './questionSet/PublishedSet';
import {SetEditor} from './questionSet/SetEditor';

function editorFor(kind: Kind, item: Item | undefined): ReactElement {
  switch (kind) {
    case 'news':
      return <NewsEditor item={item as NewsItem | undefined} />;
    case 'articles':
      return <ArticleEditor item={item as Article | undefined} />;
    case 'challenges':
      return <ChallengeEditor item={item as Challenge | undefined} />;
    case 'question-sets': {
      const set = item as ManagedQuestionSet;
      return set.status === 'unpublished' ? <SetEditor set={set} /> : <PublishedSet set={set} />;
    }
  }
}

/** Reads the item once, and never from an older copy. No later reply can disturb what is typed. */
function Opened({kind, id}: {kind: Kind; id: string}): ReactElement {
  const {t} = useTranslation('admin');
  const [item, setItem] = useState<Item>();
  const read = useResource(
    {
      key: ['admin', useId()],
      schema: SCHEMAS[kind],
      load: api => loadItem(api, kind, id),
      stored: false,
    },
    {enabled: !item},
  );
  if (!item && read.data) setItem(read.data);
  if (item) return editorFor(kind, item);
  return (
    <Screen title={t(`${kind}.title`)}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}

export function AdminEditorScreen({route}: ScreenProps<'AdminEditor'>): ReactElement {
  const kind = kindOf(route.params);
  const id = route.params?.itemId;
  if (!id && kind !== 'question-sets') return editorFor(kind, undefined);
  return <Opened key={id} kind={kind} id={id ?? ''} />;
}
