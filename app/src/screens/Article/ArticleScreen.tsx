import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/components/EmptyState';
import {Heading} from '@/components/Heading';
import {Loaded} from '@/components/Loaded';
import {Prose} from '@/components/Prose';
import {Screen} from '@/components/Screen';
import {useArticles} from '@/data/useArticles';
import {useLocalize} from '@/i18n/useLanguage';
import type {ScreenProps} from '@/navigation/routes';

/** Learn has just fetched them, or the auditor is in the middle of a survey. */
const FRESH_MS = 60_000;

export function ArticleScreen({route, navigation}: ScreenProps<'Article'>): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const localize = useLocalize();
  return (
    <Screen title={t('article.title')}>
      <Loaded read={useArticles({staleMs: FRESH_MS})}>
        {articles => {
          const article = articles.find(({id}) => id === route.params.articleId);
          return article ? (
            <>
              <Heading variant="title">{localize(article.title)}</Heading>
              <Prose text={localize(article.body)} />
            </>
          ) : (
            <EmptyState
              message={t('article.gone')}
              action={{label: t('common:back'), onPress: navigation.goBack}}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
