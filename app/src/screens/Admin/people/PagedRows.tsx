import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '@/components/EmptyState';
import {Loaded} from '@/components/Loaded';
import type {Pages} from '@/data/usePages';
import {ShowMore, useShown} from '@/features/lists/ShowMore';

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
  const shown = useShown(pages, PAGE.limit, PAGE.limit);
  return (
    <Loaded read={pages}>
      {items => (
        <View>
          {items.length === 0 && <EmptyState message={empty} />}
          {items.slice(0, shown.count).map(item => (
            <Fragment key={item.id}>{children(item)}</Fragment>
          ))}
          <ShowMore shown={shown} kind="link" label={t('showMore')} />
        </View>
      )}
    </Loaded>
  );
}
