import {adminActionSchema} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {usePages} from '@/data/usePages';
import {useRefreshReads} from '@/data/useResource';
import {useFormat} from '@/i18n/useFormat';
import {PAGE, PagedRows} from './PagedRows';

export function AdminActionsScreen(): ReactElement {
  const {t} = useTranslation('people');
  const format = useFormat();
  const actions = usePages({
    path: '/admin/actions',
    query: PAGE,
    item: adminActionSchema,
    stored: false,
  });
  return (
    <Screen title={t('actions.title')} onRefresh={useRefreshReads()}>
      <PagedRows pages={actions} empty={t('actions.none')}>
        {({action, subject, actorName, at}) => (
          <View accessible className="gap-0.5 border-b border-divider py-4">
            <Text variant="strong">
              {t(`action.${action}`, {subject: subject ?? t('actions.deletedAccount')})}
            </Text>
            <Text variant="hint" color="secondary">
              {`${actorName ?? t('actions.formerAdmin')} · ${format.dateTime(at)}`}
            </Text>
          </View>
        )}
      </PagedRows>
    </Screen>
  );
}
