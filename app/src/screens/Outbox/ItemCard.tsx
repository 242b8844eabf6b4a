import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Heading} from '@/components/Heading';
import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';
import {useStatusWords} from '@/features/outbox/useStatusWords';
import {useFormat} from '@/i18n/useFormat';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {OutboxItem} from '@/sync';
import {Remedies} from './Remedies';

export function ItemCard({item, now}: {item: OutboxItem; now: number}): ReactElement {
  const {t} = useTranslation('sync');
  const navigation = useAppNavigation();
  const {ago} = useFormat();
  const {badge, lines} = useStatusWords().of(item);
  const {id, kind, name, photos} = item;
  const uploading = item.received && photos.sent < photos.total;
  const facts = [
    t(`kind.${kind}`),
    photos.total > 0 && t('photoCount', {count: photos.total}),
    ago(now - item.queuedAt),
  ];

  return (
    <Card role="group" aria-label={`${t(`kind.${kind}`)}: ${name}`}>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-start justify-between gap-x-3 gap-y-1">
          <Heading level={3} className="max-w-full">
            {name}
          </Heading>
          <Badge {...badge} />
        </View>
        <Text variant="meta" color="secondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {uploading && <ProgressBar label={null} value={photos.sent} max={photos.total} />}
      {lines.map(line => (
        <Text key={line} variant="hint">
          {line}
        </Text>
      ))}
      {(item.refusal || item.photoProblems.length > 0) && <Remedies item={item} />}
      {kind === 'audit' && (
        <Button
          kind="link"
          label={t('viewResult')}
          about={name}
          className="-my-3 self-start"
          onPress={() => navigation.navigate('AuditResult', {auditId: id})}
        />
      )}
    </Card>
  );
}
