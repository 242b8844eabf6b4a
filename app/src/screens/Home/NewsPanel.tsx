import {newsItemSchema, pageSchema, type NewsItem} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Heading} from '@/components/Heading';
import {Loaded} from '@/components/Loaded';
import {Prose} from '@/components/Prose';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {useCachedQuery} from '@/data/useCachedQuery';
import {useFormat} from '@/i18n/useFormat';
import {useLocalize} from '@/i18n/useLanguage';
import {excerptOf} from './excerpt';

const NEWEST = {path: '/content/news', query: {limit: 5}, schema: pageSchema(newsItemSchema)};

function Story({item}: {item: NewsItem}): ReactElement {
  const {t} = useTranslation('home');
  const localize = useLocalize();
  const {date} = useFormat();
  const [open, setOpen] = useState(false);
  const title = localize(item.title);
  const body = localize(item.body);
  return (
    <View className="gap-1 border-b border-divider">
      <Heading level={3}>{title}</Heading>
      {open ? (
        <Prose text={body} />
      ) : (
        <Text color="secondary" numberOfLines={3}>
          {excerptOf(body)}
        </Text>
      )}
      <View className="-mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="meta" color="muted" className="max-w-full">
          {date(item.publishedAt)}
        </Text>
        <Button
          kind="link"
          icon={open ? 'up' : 'down'}
          label={t(open ? 'news.less' : 'news.more')}
          about={title}
          expanded={open}
          onPress={() => setOpen(!open)}
        />
      </View>
    </View>
  );
}

export function NewsPanel(): ReactElement {
  const {t} = useTranslation('home');
  const read = useCachedQuery({
    key: 'newest news',
    schema: NEWEST.schema,
    load: api => api.request(NEWEST),
  });
  return (
    <Section
      title={t('news.title')}
      hint={read.data?.items.length === 0 ? t('news.none') : undefined}
    >
      <Loaded read={read}>
        {({items}) => items.map(item => <Story key={item.id} item={item} />)}
      </Loaded>
    </Section>
  );
}
