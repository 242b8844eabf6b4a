import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Problem} from '@/components/Problem';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

interface Props {
  onPublish(): Promise<void>;
  onClose(): void;
}

export function PublishSheet({onPublish, onClose}: Props): ReactElement {
  const {t} = useTranslation('admin');
  const publish = useAction(() => onPublish().then(onClose));
  return (
    <ConfirmSheet
      title={t('set.publishQuestion')}
      message={t('set.publishing')}
      confirm={{kind: 'primary', label: t('set.publish'), busy: publish.busy, onPress: publish.run}}
      onClose={onClose}
    >
      <Problem of={publish} />
    </ConfirmSheet>
  );
}
