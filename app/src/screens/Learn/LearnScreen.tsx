import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '@/components/EmptyState';
import {Gradually} from '@/components/Gradually';
import {Heading} from '@/components/Heading';
import {ListRow} from '@/components/ListRow';
import {Loaded} from '@/components/Loaded';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {useActiveQuestionSet} from '@/data/useQuestionSet';
import {useArticles} from '@/data/useArticles';
import {useRefreshReads} from '@/data/useResource';
import {useLocalize} from '@/i18n/useLanguage';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {groupArticles, type Shelf} from './groupArticles';

const SHOWN_AT_FIRST = 10;

function ShelfRows({shelf: {title, articles}}: {shelf: Shelf}): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const localize = useLocalize();
  return (
    <View>
      <Heading variant="label" color="primary">
        {typeof title === 'string' ? t(`learn.${title}`) : localize(title)}
      </Heading>
      <Gradually items={articles} first={SHOWN_AT_FIRST}>
        {article => (
          <ListRow
            key={article.id}
            title={localize(article.title)}
            onPress={() => navigation.navigate('Article', {articleId: article.id})}
          />
        )}
      </Gradually>
    </View>
  );
}

export function LearnScreen(): ReactElement {
  const {t} = useTranslation(['home', 'common']);
  const read = useArticles();
  const {set, loading} = useActiveQuestionSet();
  return (
    <Screen root title={t('common:tabs.Learn')} onRefresh={useRefreshReads()}>
      <Text color="secondary">{t('learn.intro')}</Text>
      <Loaded read={loading ? {...read, data: undefined, loading} : read}>
        {articles =>
          articles.length > 0 ? (
            groupArticles(articles, set?.categories ?? []).map(shelf => (
              <ShelfRows key={shelf.key} shelf={shelf} />
            ))
          ) : (
            <EmptyState
              message={t('learn.none')}
              action={{label: t('common:retry'), onPress: () => void read.refetch()}}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
