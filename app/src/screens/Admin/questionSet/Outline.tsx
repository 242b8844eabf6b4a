import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Disclosure} from '@/components/Disclosure';
import {ListRow} from '@/components/ListRow';
import {useLocalize} from '@/i18n/useLanguage';
import type {Place} from './place';
import type {SetValues} from './setValues';
import {useRearrange} from './useRearrange';

/** The categories, each folding out to its questions. */
export function Outline({onOpen}: {onOpen: (place: Place) => void}): ReactElement {
  const {t} = useTranslation('admin');
  const localize = useLocalize();
  const {addCategory, addQuestion} = useRearrange();
  // Read again when a sheet opens or closes. Watching would redraw the outline at every keystroke.
  const {categories} = useFormContext<SetValues>().getValues();

  return (
    <>
      <View>
        {categories.map(({title, questions}, category) => (
          <Disclosure
            key={category}
            title={localize(title) || t('set.untitled')}
            detail={t('set.questions', {count: questions.length})}
          >
            <View>
              {questions.map(({text}, question) => (
                <ListRow
                  key={question}
                  title={`${question + 1}. ${localize(text) || t('set.untitled')}`}
                  onPress={() => onOpen({category, question})}
                />
              ))}
            </View>
            <ButtonRow>
              <Button
                kind="outline"
                icon="pencil"
                label={t('set.editCategory')}
                about={localize(title)}
                onPress={() => onOpen({category})}
              />
              <Button
                kind="outline"
                icon="plus"
                label={t('set.addQuestion')}
                about={localize(title)}
                onPress={() => onOpen(addQuestion(category))}
              />
            </ButtonRow>
          </Disclosure>
        ))}
      </View>
      <Button
        kind="outline"
        icon="plus"
        label={t('set.addCategory')}
        onPress={() => onOpen(addCategory())}
      />
    </>
  );
}
