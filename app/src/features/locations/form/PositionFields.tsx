import {coordinateText, readCoordinatePair, type Point} from '@audit/core';
import {lazy, Suspense, useCallback, useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {PositionNotice} from '../PositionNotice';
import {Section} from '@/components/Section';
import {hasMapKey} from '@/device/platform';
import {usePosition, type Fix} from '../usePosition';
import {CoordinateField} from './CoordinateField';
import {FixQuality} from './FixQuality';
import type {LocationForm} from './locationForm';

const PinDropSheet = lazy(async () => ({default: (await import('./PinDropSheet')).PinDropSheet}));

/** The coordinates stay empty until GPS or the user gives some. */
export function PositionFields({form}: {form: LocationForm}): ReactElement {
  const {t} = useTranslation('places');
  const {control, setValue, getValues, clearErrors} = form;
  const {searching, problem, find, cancel} = usePosition();
  const [fix, setFix] = useState<Fix | null>(null);
  const [dropping, setDropping] = useState(false);

  const fill = useCallback(
    (point: Point, shouldDirty: boolean) => {
      setValue('lat', coordinateText(point.lat), {shouldDirty});
      setValue('lng', coordinateText(point.lng), {shouldDirty});
      clearErrors(['lat', 'lng']);
    },
    [setValue, clearErrors],
  );
  const locate = useCallback(
    () =>
      find(found => {
        setFix(found);
        fill(found, !!getValues('lat'));
      }),
    [find, fill, getValues],
  );
  useEffect(() => {
    if (!getValues('lat')) locate();
  }, [locate, getValues]);

  const dropFix = (): void => {
    cancel();
    setFix(null);
  };
  const choose = (point: Point): void => {
    dropFix();
    setDropping(false);
    fill(point, true);
  };

  return (
    <Section banded title={t('form.position')}>
      {searching && <Notice message={t('position.searching')} />}
      {problem && <PositionNotice problem={problem} instead={t('position.byHand')} />}
      {fix && !searching && <FixQuality fix={fix} />}
      <ButtonRow>
        <Button
          kind="outline"
          icon="locate"
          label={t('position.use')}
          busy={searching}
          onPress={locate}
        />
        {hasMapKey && (
          <Button
            kind="outline"
            icon="pin"
            label={t('pin.drop')}
            onPress={() => setDropping(true)}
          />
        )}
      </ButtonRow>
      <CoordinateField control={control} axis="lat" onTyped={dropFix} onPair={choose} />
      <CoordinateField control={control} axis="lng" onTyped={dropFix} onPair={choose} />
      {dropping && (
        <Suspense>
          <PinDropSheet
            near={readCoordinatePair(getValues(['lat', 'lng']).join(';'))}
            onChoose={choose}
            onClose={() => setDropping(false)}
          />
        </Suspense>
      )}
    </Section>
  );
}
