import type {Location} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {useUnsent} from '@/data/useLocationActions';
import {useLocationRecord} from '@/data/records/useLocationRecord';
import {useSession} from '@/features/account/useSession';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {DeleteSheet} from './DeleteSheet';
import {MergeSheet} from './MergeSheet';

/** A creator may edit, and delete while nobody else has audited. An admin may also merge, and delete any. */
export function ManageLocation({location}: {location: Location}): ReactElement | null {
  const {t} = useTranslation('places');
  const navigation = useAppNavigation();
  const {user} = useSession();
  const history = useLocationRecord(location.id).data?.history ?? [];
  const unsent = useUnsent(location.id);
  const [sheet, setSheet] = useState<'merge' | 'delete'>();
  const close = (): void => setSheet(undefined);

  const isAdmin = user?.role === 'admin';
  if (!isAdmin && location.createdBy !== user?.id) return null;
  const byOthers = history.filter(({auditorId}) => auditorId !== user?.id).length;
  return (
    <View className="gap-2">
      {!unsent && (
        <Button
          kind="outline"
          icon="pencil"
          label={t('edit.title')}
          onPress={() => navigation.navigate('EditLocation', {locationId: location.id})}
        />
      )}
      {isAdmin && !unsent && (
        <Button
          kind="outline"
          icon="pin"
          label={t('merge.action')}
          onPress={() => setSheet('merge')}
        />
      )}
      {(isAdmin || byOthers === 0) && (
        <Button
          kind="dangerLink"
          icon="trash"
          label={t('delete.action')}
          onPress={() => setSheet('delete')}
        />
      )}
      {sheet === 'merge' && <MergeSheet location={location} onClose={close} />}
      {sheet === 'delete' && (
        <DeleteSheet locationId={location.id} byOthers={byOthers} onClose={close} />
      )}
    </View>
  );
}
