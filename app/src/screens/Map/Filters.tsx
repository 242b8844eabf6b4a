import {LIMITS, LOCATION_TYPES} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Chip} from '@/components/Chip';
import {TextField} from '@/components/form/TextField';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {STATES, type Filter} from './filter';

function toggled<Value>(chosen: readonly Value[], value: Value): Value[] {
  return chosen.includes(value) ? chosen.filter(other => other !== value) : [...chosen, value];
}

export function Filters({
  filter,
  onChange,
}: {
  filter: Filter;
  onChange: (filter: Filter) => void;
}): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const {typed, types, states} = filter;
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
          onChangeText={text => onChange({...filter, typed: text})}
          accessory={
            typed ? (
              <IconButton
                icon="close"
                label={t('map.clearSearch')}
                onPress={() => onChange({...filter, typed: ''})}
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
        <View role="group" aria-label={t('map.filters')} className="flex-row gap-2 px-5">
          {STATES.map(state => (
            <Chip
              key={state}
              label={t(`map.state.${state}`)}
              checked={states.includes(state)}
              onPress={() => onChange({...filter, states: toggled(states, state)})}
            />
          ))}
          <View className="my-3 w-px bg-outline" />
          {LOCATION_TYPES.map(type => (
            <Chip
              key={type}
              label={t(`common:locationType.${type}`)}
              checked={types.includes(type)}
              onPress={() => onChange({...filter, types: toggled(types, type)})}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
