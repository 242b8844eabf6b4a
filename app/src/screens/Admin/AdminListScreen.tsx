import {questionSetSummarySchema} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ListRow} from '@/components/ListRow';
import {Loaded} from '@/components/Loaded';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {useApi} from '@/data/services';
import {useRefreshReads} from '@/data/useCachedQuery';
import {useAction} from '@/hooks/useAction';
import type {ScreenProps} from '@/navigation/routes';
import {kindOf} from './kinds';
import {useEntries} from './useEntries';

const ROWS_AT_A_TIME = 50;

export function AdminListScreen({route, navigation}: ScreenProps<'AdminList'>): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const kind = kindOf(route.params);
  const api = useApi();
  const refresh = useRefreshReads();
  const entries = useEntries(kind);
  const [shown, setShown] = useState(ROWS_AT_A_TIME);

  const open = (itemId?: string): void =>
    navigation.navigate('AdminEditor', {kind, ...(itemId && {itemId})});
  const add = useAction(async () => {
    if (kind !== 'question-sets') return open();
    const copy = await api.request({
      method: 'POST',
      path: '/admin/question-sets',
      body: {},
      schema: questionSetSummarySchema,
    });
    void refresh();
    open(copy.id);
  });

  return (
    <Screen
      title={t(`${kind}.title`)}
      footer={
        <>
          <Problem of={add} />
          <Button icon="plus" label={t(`${kind}.add`)} busy={add.busy} onPress={add.run} />
        </>
      }
    >
      <Loaded read={entries}>
        {all => (
          <View>
            {all.length === 0 && <EmptyState message={t('empty')} />}
            {all.slice(0, shown).map(({id, title, detail}) => (
              <ListRow key={id} title={title} detail={detail} onPress={() => open(id)} />
            ))}
            {all.length > shown && (
              <Button
                kind="link"
                label={t('common:showMore')}
                onPress={() => setShown(shown + ROWS_AT_A_TIME)}
              />
            )}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
