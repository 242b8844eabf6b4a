import {likelyDuplicates, LIMITS, LOCATION_TYPES} from '@audit/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState, type ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {FormField} from '@/components/form/FormField';
import {RadioField} from '@/components/form/RadioField';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {useLocationActions} from '@/data/useUnsentLocations';
import {useAction} from '@/hooks/useAction';
import {useLastRegion} from '@/features/locations/useLastRegion';
import {useLocations} from '@/data/useLocations';
import {LeaveGuard} from '@/modals/LeaveGuard';
import type {ScreenProps} from '@/navigation/routes';
import {STREET_ZOOM} from '@/features/locations/regions';
import {DuplicateSheet} from './DuplicateSheet';
import {locationFormSchema, type LocationFields} from '@/features/locations/form/locationForm';
import {PositionFields} from '@/features/locations/form/PositionFields';

export function NewLocationScreen({navigation}: ScreenProps<'NewLocation'>): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const {createLocation} = useLocationActions();
  const known = useLocations().data ?? [];
  const lastRegion = useLastRegion();
  const form = useForm({
    resolver: zodResolver(locationFormSchema),
    defaultValues: {name: '', address: '', lat: '', lng: ''},
  });
  const {control, handleSubmit, formState} = form;
  const type = useController({control, name: 'type'});
  const [doubted, setDoubted] = useState<LocationFields | null>(null);
  const [locationId, setLocationId] = useState<string | null>(null);

  // Left only after a render without the guard, which would otherwise ask about saved work.
  useEffect(() => {
    if (locationId) navigation.replace('AuditSetup', {locationId});
  }, [locationId, navigation]);

  const save = useAction((fields: LocationFields) => {
    setDoubted(null);
    if (locationId) return;
    setLocationId(createLocation(fields).id);
    lastRegion.write({...fields, zoom: STREET_ZOOM});
  });
  const submit = handleSubmit(fields =>
    likelyDuplicates(known, fields).length > 0 ? setDoubted(fields) : save.run(fields),
  );
  const {name, lat, lng} = formState.errors;

  return (
    <Screen
      title={t('form.title')}
      footer={
        <>
          <Problem of={save} />
          {type.fieldState.error && !(name ?? lat ?? lng) && (
            <Notice kind="error" message={t('form.noType')} />
          )}
          <Button label={t('form.save')} onPress={() => void submit()} />
        </>
      }
    >
      <Button
        kind="outline"
        icon="map"
        label={t('form.existing')}
        onPress={() => navigation.popTo('Tabs', {screen: 'Map'})}
      />
      <FormField
        control={control}
        name="name"
        label={t('form.name')}
        problem={t('form.noName')}
        maxLength={LIMITS.name}
        autoCapitalize="words"
      />
      <RadioField
        label={t('form.type')}
        options={LOCATION_TYPES.map(value => ({value, label: t(`common:locationType.${value}`)}))}
        value={type.field.value}
        onChange={type.field.onChange}
        error={type.fieldState.error && (name ?? lat ?? lng) && t('form.noType')}
      />
      <FormField
        control={control}
        name="address"
        label={t('form.address')}
        maxLength={LIMITS.address}
        autoCapitalize="words"
      />
      <PositionFields form={form} />
      {doubted && !locationId && (
        <DuplicateSheet
          duplicates={likelyDuplicates(known, doubted)}
          onUse={setLocationId}
          onSaveAnyway={() => save.run(doubted)}
          onClose={() => setDoubted(null)}
        />
      )}
      <LeaveGuard unsaved={Object.keys(formState.dirtyFields).length > 0 && !locationId} />
    </Screen>
  );
}
