import type {Distant, Location} from '@audit/core';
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
import type {ScreenProps} from '@/navigation/routes';
import {DuplicateSheet} from './DuplicateSheet';
import {useDuplicateCheck} from './useDuplicateCheck';

export function NewLocationScreen({navigation}: ScreenProps<'NewLocation'>): ReactElement {
  const {t} = useTranslation('places');
  const {createLocation} = useLocationActions();
  const findDuplicates = useDuplicateCheck();
  const showOnMap = useShowOnMap();
  const form = useForm({
    resolver: zodResolver(locationFormSchema),
    defaultValues: {name: '', address: '', lat: '', lng: ''},
  });
  const [doubt, setDoubt] = useState<{fields: LocationFields; duplicates: Distant<Location>[]}>();
  const [locationId, setLocationId] = useState<string | null>(null);

  // Left only after a render without the guard, which would otherwise ask about saved work.
  useEffect(() => {
    if (locationId) navigation.replace('AuditSetup', {locationId});
  }, [locationId, navigation]);

  const save = useAction(async (fields: LocationFields, anyway: boolean) => {
    if (locationId) return;
    const duplicates = anyway ? [] : await findDuplicates(fields);
    setDoubt(duplicates.length > 0 ? {fields, duplicates} : undefined);
    if (duplicates.length > 0 || !navigation.isFocused()) return;
    setLocationId(createLocation(fields).id);
    showOnMap(fields);
  });
  const submit = form.handleSubmit(fields => save.run(fields, false));
  const {errors, dirtyFields} = form.formState;

  return (
    <Screen
      title={t('form.title')}
      footer={
        <>
          <Problem of={save} />
          {errors.type && !(errors.name ?? errors.lat ?? errors.lng) && (
            <Notice kind="error" message={t('form.noType')} />
          )}
          <Button label={t('form.save')} busy={save.busy} onPress={() => void submit()} />
        </>
      }
    >
      <Button
        kind="outline"
        icon="map"
        label={t('form.existing')}
        onPress={() => navigation.popTo('Tabs', {screen: 'Map'})}
      />
      <LocationFormFields form={form} />
      {doubt && !locationId && (
        <DuplicateSheet
          duplicates={doubt.duplicates}
          onUse={setLocationId}
          onSaveAnyway={() => save.run(doubt.fields, true)}
          onClose={() => setDoubt(undefined)}
        />
      )}
      <LeaveGuard unsaved={Object.keys(dirtyFields).length > 0 && !locationId} />
    </Screen>
  );
}
