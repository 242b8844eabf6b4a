import {localize, type QuestionSet} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Disclosure} from '@/components/Disclosure';
import {Text} from '@/components/Text';
import {useLanguage} from '@/i18n/useLanguage';
import type {Move} from '@/sync/drafts/shape';

/** The questions that a move to `set` brings and drops. */
export function MoveChanges({move, set}: {move: Move; set: QuestionSet}): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const {tag} = useLanguage();
  const keys = new Set(move.added);
  const added = set.categories.flatMap(({questions}) => questions).filter(({key}) => keys.has(key));
  if (added.length + move.dropped.length === 0) return <Text variant="hint">{t('move.same')}</Text>;
  return (
    <View>
      {added.length > 0 && (
        <Disclosure title={t('move.added', {count: added.length})}>
          {added.map(({key, text}) => (
            <Text key={key} variant="hint">
              {localize(text, tag)}
            </Text>
          ))}
        </Disclosure>
      )}
      {move.dropped.length > 0 && (
        <Disclosure
          title={t('move.dropped', {count: move.dropped.length})}
          detail={t('move.droppedHint')}
        >
          {move.dropped.map(({text, spotName, value, note, photos}, index) => (
            <View key={index}>
              <Text variant="hint">{localize(text, tag)}</Text>
              <Text variant="label" color="secondary">
                {[
                  spotName,
                  value && t(`common:answer.${value}`),
                  note,
                  photos > 0 && t('photos.number', {count: photos}),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </View>
          ))}
        </Disclosure>
      )}
    </View>
  );
}
