import {coordinateText, type Location, type LocationEdit} from '@audit/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {useLocationActions} from '@/data/useLocationActions';
import {locationFormSchema, type LocationFields} from '@/features/locations/form/locationForm';
import {LocationFormFields} from '@/features/locations/form/LocationFormFields';
import {useShowOnMap} from '@/features/locations/newPin';
import {useAction} from '@/hooks/useAction';
import {LeaveGuard} from '@/modals/LeaveGuard';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Only what was changed is sent, so that another's edit of the other fields stands. */
function changesOf(fields: LocationFields, opened: LocationFields): LocationEdit {
  const text = (value: string | number): string =>
    typeof value === 'number' ? coordinateText(value) : value;
  const keys = Object.keys(fields) as (keyof LocationFields)[];
  const changed = keys.filter(key => text(fields[key]) !== text(opened[key]));
  return Object.fromEntries(changed.map(key => [key, fields[key]]));
}

/** `location` follows the server, while the fields keep what was typed. */
export function EditForm({location}: {location: Location}): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const navigation = useAppNavigation();
  const {editLocation} = useLocationActions();
  const showOnMap = useShowOnMap();
  const [opened] = useState(location);
  const [saved, setSaved] = useState(false);
  const {name, type, address, lat, lng} = opened;
  const form = useForm({
    resolver: zodResolver(locationFormSchema),
    defaultValues: {name, type, address, lat: coordinateText(lat), lng: coordinateText(lng)},
  });

  // Left only after a render without the guard, which would otherwise ask about saved work.
  useEffect(() => {
    if (saved) navigation.popTo('LocationDetail', {locationId: opened.id});
  }, [saved, navigation, opened]);

  const save = useAction(async (fields: LocationFields) => {
    const change = changesOf(fields, opened);
    if (Object.keys(change).length > 0)
      await editLocation(location.id, {...change, revision: location.revision});
    if ('lat' in change || 'lng' in change) showOnMap(fields);
    setSaved(true);
  });
  const now = [
    location.name,
    t(`common:locationType.${location.type}`),
    location.address,
    `${coordinateText(location.lat)}, ${coordinateText(location.lng)}`,
  ];
  const overtaken = location.revision !== opened.revision && !save.busy && !saved;

  return (
    <Screen
      title={t('edit.title')}
      footer={
        <>
          {overtaken && (
            <Notice
              live
              kind="warning"
              message={t('edit.overtaken', {now: now.filter(Boolean).join(' · ')})}
            />
          )}
          <Problem of={save} />
          <Button
            label={t('common:save')}
            busy={save.busy}
            onPress={() => void form.handleSubmit(fields => save.run(fields))()}
          />
        </>
      }
    >
      <LocationFormFields form={form} />
      <LeaveGuard unsaved={form.formState.isDirty && !saved} />
    </Screen>
  );
}
