import {ANSWER_VALUES, type Question} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '@/components/Text';
import {useLocalize} from '@/i18n/useLanguage';

export function Criteria({criteria}: {criteria: NonNullable<Question['criteria']>}): ReactElement {
  const {t} = useTranslation();
  const localize = useLocalize();
  return (
    <View className="gap-1">
      {ANSWER_VALUES.map(
        value =>
          criteria[value] && (
            <Text key={value} variant="hint" color="secondary">
              <Text variant="label">{t(`answer.${value}`)}: </Text>
              {localize(criteria[value])}
            </Text>
          ),
      )}
    </View>
  );
}
