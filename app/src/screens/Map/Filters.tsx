import {LIMITS, LOCATION_TYPES, type LocationType} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Chip} from '@/components/Chip';
import {TextField} from '@/components/form/TextField';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';

export interface Filter {
  typed: string;
  types: readonly LocationType[];
}

export const NO_FILTER: Filter = {typed: '', types: []};

export function Filters({
  filter,
  onChange,
}: {
  filter: Filter;
  onChange: (filter: Filter) => void;
}): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const {typed, types} = filter;
  const toggle = (type: LocationType): void =>
    onChange({
      typed,
      types: types.includes(type) ? types.filter(other => other !== type) : [...types, type],
    });
  return (
    <View className="gap-1 pt-1">
      <View className="px-5">
        <TextField
          hideLabel
          label={t('map.search')}
          placeholder={t('map.search')}
          value={typed}
          maxLength={LIMITS.name}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={text => onChange({types, typed: text})}
          accessory={
            typed ? (
              <IconButton
                icon="close"
                label={t('map.clearSearch')}
                onPress={() => onChange({types, typed: ''})}
              />
            ) : (
              <View className="px-3">
                <Icon name="search" color="muted" />
              </View>
            )
          }
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="group" aria-label={t('form.type')} className="flex-row gap-2 px-5">
          {LOCATION_TYPES.map(type => (
            <Chip
              key={type}
              label={t(`common:locationType.${type}`)}
              checked={types.includes(type)}
              onPress={() => toggle(type)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
