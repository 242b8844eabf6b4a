import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ListRow} from '@/components/ListRow';
import {Loaded} from '@/components/Loaded';
import {Screen} from '@/components/Screen';
import {ShowMore, useShown} from '@/features/lists/ShowMore';
import type {ScreenProps} from '@/navigation/routes';
import {kindOf} from './kinds';
import {CopyButton} from './questionSet/CopyButton';
import {ROWS_AT_A_TIME, useEntries} from './useEntries';

export function AdminListScreen({route, navigation}: ScreenProps<'AdminList'>): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const kind = kindOf(route.params);
  const entries = useEntries(kind);
  const shown = useShown(entries, ROWS_AT_A_TIME, ROWS_AT_A_TIME);
  const open = (itemId?: string): void =>
    navigation.navigate('AdminEditor', {kind, ...(itemId && {itemId})});

  const add =
    kind === 'question-sets' ? (
      <CopyButton label={t(`${kind}.add`)} asOf={entries.fetchedAt} onCopied={open} />
    ) : (
      <Button icon="plus" label={t(`${kind}.add`)} onPress={() => open()} />
    );
  return (
    <Screen title={t(`${kind}.title`)} footer={add} onRefresh={entries.refetch}>
      <Loaded read={entries}>
        {all => (
          <View>
            {all.length === 0 && <EmptyState message={t('empty')} />}
            {all.slice(0, shown.count).map(({id, title, detail}) => (
              <ListRow key={id} title={title} detail={detail} onPress={() => open(id)} />
            ))}
            <ShowMore shown={shown} kind="link" label={t('common:showMore')} />
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
