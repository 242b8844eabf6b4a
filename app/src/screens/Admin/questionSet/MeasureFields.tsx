import {MEASURE_GUIDES, MEASURE_UNITS} from '@audit/core';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {OneOfField, OneOrNoneField} from '../form/choiceFields';
import {NumberField} from '../form/textFields';
import {NONE} from './setValues';

const BOUNDS = ['yes.min', 'yes.max', 'partial.min', 'partial.max'];

export function MeasureFields({name}: {name: string}): ReactElement {
  const {t} = useTranslation('admin');
  const unit = useWatch({name: `${name}.unit`}) as string;
  const units = MEASURE_UNITS.map(value => ({value, label: t(`unit.${value}`)}));
  return (
    <>
      <OneOfField name={`${name}.unit`} options={[{value: NONE, label: t('none')}, ...units]} />
      {unit !== NONE && (
        <>
          {BOUNDS.map(bound => (
            <NumberField
              key={bound}
              name={`${name}.${bound}`}
              hint={unit === 'slope' ? t('hint.slope') : undefined}
            />
          ))}
          {unit !== 'slope' && (
            <>
              <NumberField name={`${name}.plausible.min`} hint={t('hint.plausible')} />
              <NumberField name={`${name}.plausible.max`} />
            </>
          )}
          <OneOrNoneField
            name={`${name}.guide`}
            options={MEASURE_GUIDES.map(value => ({value, label: t(`guide.${value}`)}))}
          />
        </>
      )}
    </>
  );
}
