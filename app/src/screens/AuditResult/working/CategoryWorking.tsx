import {scoreCategory, tallyAnswer, type Section, type Spot} from '@audit/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Disclosure} from '@/components/Disclosure';
import {Gradually} from '@/components/Gradually';
import {QuestionLine} from '@/features/findings/QuestionLine';
import {useWording} from '@/features/findings/useWording';

function Answers({section, spot}: {section: Section; spot: Spot | undefined}): ReactElement {
  const {t, localize} = useWording();
  return (
    <Gradually items={section.category.questions} first={30}>
      {({key, text, weight}) => {
        const value = section.valueOf(key, spot?.id) ?? 'na';
        const answer = t(`common:answer.${value}`);
        const outcome =
          value === 'na'
            ? t('working.leftOut', {answer})
            : t('working.question', {answer, ...tallyAnswer(weight, value)});
        return <QuestionLine key={key} question={localize(text)} outcome={outcome} />;
      }}
    </Gradually>
  );
}

function Spots({section}: {section: Section}): ReactElement {
  const {t, format} = useWording();
  return (
    <View className="pl-3">
      {section.spots.map(spot => {
        const {earned, possible} = scoreCategory({...section, spots: [spot]});
        return (
          <Disclosure
            key={spot?.id}
            title={format.spot(section, spot?.id)}
            detail={t('working.spot', {earned, possible})}
          >
            <Answers section={section} spot={spot} />
          </Disclosure>
        );
      })}
    </View>
  );
}

export function CategoryWorking({section}: {section: Section}): ReactElement {
  const {t, localize} = useWording();
  const {earned, possible, score} = scoreCategory(section);
  return (
    <Disclosure
      title={localize(section.category.title)}
      detail={
        score === null ? t('common:score.none') : t('working.category', {earned, possible, score})
      }
    >
      {section.spots[0] ? (
        <Spots section={section} />
      ) : (
        <Answers section={section} spot={undefined} />
      )}
    </Disclosure>
  );
}
