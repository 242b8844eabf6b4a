import {newsItemSchema, type NewsItem} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Heading} from '@/components/Heading';
import {Loaded} from '@/components/Loaded';
import {Prose} from '@/components/Prose';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {usePages} from '@/data/usePages';
import {useFormat} from '@/i18n/useFormat';
import {useLocalize} from '@/i18n/useLanguage';
import {Clamped} from './Clamped';
import {excerptOf, isWhole} from './excerpt';
import {ShowMore, useShown} from '@/features/lists/ShowMore';

const NEWEST = 5;
const NEWS = {path: '/content/news', query: {limit: NEWEST}, item: newsItemSchema};

function Story({item}: {item: NewsItem}): ReactElement {
  const {t} = useTranslation('home');
  const localize = useLocalize();
  const {date} = useFormat();
  const [open, setOpen] = useState(false);
  const [cut, setCut] = useState(false);
  const title = localize(item.title);
  const body = localize(item.body);
  return (
    <View className="gap-1 border-b border-divider">
      <Heading level={3}>{title}</Heading>
      {open ? (
        <Prose text={body} />
      ) : (
        <Clamped text={excerptOf(body)} lines={3} onMeasured={setCut} />
      )}
      <View className="-mt-1 min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Text variant="meta" color="muted" className="max-w-full">
          {date(item.publishedAt)}
        </Text>
        {(open || cut || !isWhole(body)) && (
          <Button
            kind="link"
            icon={open ? 'up' : 'down'}
            label={t(open ? 'news.less' : 'news.more')}
            about={title}
            expanded={open}
            onPress={() => setOpen(!open)}
          />
        )}
      </View>
    </View>
  );
}

export function NewsPanel(): ReactElement {
  const {t} = useTranslation('home');
  const read = usePages(NEWS);
  const shown = useShown(read, NEWEST, NEWEST);
  return (
    <Section title={t('news.title')} hint={read.data?.length === 0 ? t('news.none') : undefined}>
      <Loaded read={read}>
        {items => items.slice(0, shown.count).map(item => <Story key={item.id} item={item} />)}
      </Loaded>
      <ShowMore
        shown={shown}
        kind="link"
        className="self-start"
        icon="down"
        label={t('news.older')}
      />
    </Section>
  );
}
