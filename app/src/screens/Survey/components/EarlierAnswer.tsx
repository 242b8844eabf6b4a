import {use, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {announce} from '@/device/screenReader';
import {sameAsBefore, type EarlierAnswer as Earlier} from '@/features/drafts/earlier';
import {PhotoGrid} from '@/features/photos/PhotoGrid';
import {measurementText} from '@/i18n/measurementText';
import {useFormat} from '@/i18n/useFormat';
import {useLocalize} from '@/i18n/useLanguage';
import {EarlierContext} from '../hooks/useEarlier';
import {usePlace} from '../hooks/usePlace';
import type {CardProps} from './card';

function Shown({earlier, ...card}: CardProps & {earlier: Earlier}): ReactElement {
  const {t} = useTranslation('survey');
  const {t: common} = useTranslation();
  const format = useFormat();
  const question = useLocalize()(card.question.text);
  const place = usePlace(card).whole;
  const {editor, answerKey} = card;
  const {answer, unit, submittedAt, same} = earlier;
  const {value, measurement, note, photoIds = []} = answer;

  const found = [
    same && value ? common(`answer.${value}`) : t('earlier.notAsked'),
    unit && measurement !== undefined && measurementText(t, unit, measurement),
  ].filter(Boolean);
  const copy = (): void => {
    editor.change(answerKey, sameAsBefore(editor.answer(answerKey), earlier));
    if (same?.value) announce(common(`answer.${same.value}`));
  };
  return (
    <View className="gap-2 rounded-card border border-grey-tint p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Text variant="meta" color="secondary">
            {t('earlier.on', {date: format.date(submittedAt)})}
          </Text>
          <Text variant="strong">{found.join(' · ')}</Text>
        </View>
        {same && (
          <Button kind="outline" label={t('earlier.same')} about={question} onPress={copy} />
        )}
      </View>
      {!!note && <Text variant="hint">{note}</Text>}
      {photoIds.length > 0 && <PhotoGrid ids={photoIds} about={{question, place}} />}
    </View>
  );
}

/** In a re-audit, what was found the last time that this question was asked here. */
export function EarlierAnswer(card: CardProps): ReactElement | null {
  const earlier = use(EarlierContext).get(card.answerKey);
  return earlier ? <Shown {...card} earlier={earlier} /> : null;
}
