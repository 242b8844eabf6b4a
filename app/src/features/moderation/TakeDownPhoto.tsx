import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '@/components/Button';
import {Problem} from '@/components/Problem';
import {useApi} from '@/data/services';
import {useRefreshReads} from '@/data/useResource';
import {useSession} from '@/features/account/useSession';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

interface Props {
  photoId: string;
  /** Null once that account is deleted. */
  uploaderId: string | null;
  onDone: () => void;
}

/** Shown to the photo's uploader and to admins, for a photo that the server holds. */
export function TakeDownPhoto({photoId, uploaderId, onDone}: Props): ReactElement | null {
  const {t} = useTranslation('people');
  const {user} = useSession();
  const api = useApi();
  const refresh = useRefreshReads();
  const [asking, setAsking] = useState(false);
  const action = useAction(async () => {
    await api.request({method: 'DELETE', path: `/photos/${photoId}`, schema: z.unknown()});
    setAsking(false);
    onDone();
    await refresh();
  });

  if (user?.role !== 'admin' && user?.id !== uploaderId) return null;
  const label = t('takeDown.label');
  return (
    <>
      <Button kind="dangerLink" icon="trash" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('takeDown.question')}
          message={t('takeDown.consequence')}
          confirm={{label, busy: action.busy, onPress: action.run}}
          onClose={() => setAsking(false)}
        >
          <Problem of={action} />
        </ConfirmSheet>
      )}
    </>
  );
}
