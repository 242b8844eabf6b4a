import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Loaded} from '@/components/Loaded';
import type {Pages} from '@/data/usePages';

/** Few enough rows that a page is drawn without a pause. */
export const PAGE = {limit: 30};

interface Props<Item> {
  pages: Pages<Item[]>;
  empty: string;
  children: (item: Item) => ReactElement;
}

export function PagedRows<Item extends {id: string}>({
  pages,
  empty,
  children,
}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  const {loadMore, loadingMore} = pages;
  return (
    <Loaded read={pages}>
      {items => (
        <View>
          {items.length === 0 && <EmptyState message={empty} />}
          {items.map(item => (
            <Fragment key={item.id}>{children(item)}</Fragment>
          ))}
          {loadMore && (
            <Button kind="link" label={t('showMore')} busy={loadingMore} onPress={loadMore} />
          )}
        </View>
      )}
    </Loaded>
  );
}
