import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

export function DiscardButton({
  about,
  onDiscard,
}: {
  about: string;
  onDiscard: () => void;
}): ReactElement {
  const {t} = useTranslation(['sync', 'common']);
  const [asking, setAsking] = useState(false);
  const discard = (): void => {
    setAsking(false);
    onDiscard();
  };
  return (
    <>
      <Button
        kind="dangerLink"
        icon="trash"
        label={t('common:delete')}
        about={about}
        className="-my-2 self-start"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('discard.title')}
          message={t('discard.body')}
          confirm={{label: t('common:delete'), onPress: discard}}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
