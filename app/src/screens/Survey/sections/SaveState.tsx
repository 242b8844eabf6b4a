import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';

export function SaveState({saved}: {saved: boolean}): ReactElement {
  const {t} = useTranslation('survey');
  return (
    <View className="max-w-[45%] pr-3">
      {saved ? (
        <Badge tone="green" icon="check" label={t('saved')} />
      ) : (
        <Badge tone="red" icon="warning" label={t('notSaved')} />
      )}
    </View>
  );
}

export function SaveFailure({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  return (
    <View className="bg-white p-3">
      <Notice kind="error" message={t('saveFailed')}>
        <Button kind="outline" label={t('common:retry')} onPress={onRetry} />
      </Notice>
    </View>
  );
}
