import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/Card';
import {Disclosure} from '@/components/Disclosure';
import {Heading} from '@/components/Heading';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useOutboxActions} from '@/features/outbox/useOutbox';
import type {Unreadable} from '@/sync/Collection';
import {DiscardButton} from './DiscardButton';

export function UnreadableCard({record}: {record: Unreadable}): ReactElement {
  const {t} = useTranslation('sync');
  const {discardUnreadable} = useOutboxActions();
  return (
    <Card>
      <Heading variant="strong">{t('unreadable.title')}</Heading>
      <Notice kind="warning" message={t('unreadable.body')} />
      <Disclosure title={t('unreadable.show')}>
        <Text variant="meta" selectable>
          {record.text}
        </Text>
      </Disclosure>
      <DiscardButton
        about={t('unreadable.title')}
        onDiscard={() => discardUnreadable(record.key)}
      />
    </Card>
  );
}
