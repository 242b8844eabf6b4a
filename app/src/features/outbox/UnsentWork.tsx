import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOutbox} from './useOutbox';
import {useStatusWords} from './useStatusWords';
import {useSession} from '@/features/account/useSession';
import {StorageWarning} from '@/features/transfer/StorageWarning';
import {useNow} from '@/hooks/useNow';
import {useFormat} from '@/i18n/useFormat';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {TONES} from '@/components/tones';
import {Touchable} from '@/components/Touchable';

function Summary({always}: {always?: boolean}): ReactElement | null {
  const {t} = useTranslation('sync');
  const navigation = useAppNavigation();
  const {ago} = useFormat();
  const now = useNow();
  const {needsSignIn} = useSession();
  const {items, unsentCount, attentionCount, oldestUnsentAt, unreadable} = useOutbox();
  const words = useStatusWords();
  const oldest = items.find(({kind, state}) => kind === 'audit' && state !== 'sent');

  const lines = [
    unsentCount > 0 && t('unsent', {count: unsentCount}),
    oldestUnsentAt !== null && t('oldest', {age: ago(now - oldestUnsentAt)}),
    !!oldest && `${oldest.name}\n${words.of(oldest).brief}`,
    attentionCount > 0 && t('attention', {count: attentionCount}),
    unreadable.length > 0 && t('unreadable.count', {count: unreadable.length}),
    needsSignIn && t('signIn.title'),
  ].filter(line => line !== false);
  const calm = lines.length === 0;
  if (calm && !always) return null;

  const [title, ...details] = calm ? [t('title'), t('allSent')] : lines;
  const stuck = attentionCount > 0 || unreadable.length > 0 || needsSignIn;
  const tone = stuck ? 'amber' : calm ? 'green' : 'primary';
  return (
    <Touchable
      role="button"
      label={[title, ...details].join(', ')}
      onPress={() => navigation.navigate('Outbox')}
      className={clsx(
        'flex-row items-center gap-3 rounded-card p-4',
        calm ? 'bg-pale' : TONES[tone],
      )}
    >
      <Icon name={stuck ? 'warning' : calm ? 'done' : 'send'} color={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {details.map(detail => (
          <Text key={detail} variant="hint" color="secondary">
            {detail}
          </Text>
        ))}
      </View>
      <Icon name="forward" color="secondary" size={20} />
    </Touchable>
  );
}

/** The count and age of unsent work, leading to the outbox. Unless `always`, it is absent when all is sent. */
export function UnsentWork({always}: {always?: boolean}): ReactElement {
  return (
    <>
      <Summary always={always} />
      <StorageWarning />
    </>
  );
}
