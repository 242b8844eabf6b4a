import {measuredValue, type Measure, type Measurement} from '@audit/core';
import type {TFunction} from 'i18next';

export function measurementText(
  t: TFunction<'survey'>,
  unit: Measure['unit'],
  measurement: Measurement,
): string {
  if (typeof measurement === 'number') {
    return unit === 'slope' ? `1:${measurement}` : t(`measure.value.${unit}`, {value: measurement});
  }
  if (measurement.rise === 0) return t('measure.level');
  // Rounded down, so that a ramp just too steep never reads as 1:12.
  return t('measure.value.slope', {
    ...measurement,
    value: Math.floor(measuredValue(measurement) * 10) / 10,
  });
}
