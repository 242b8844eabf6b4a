import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Sheet} from '@/modals/Sheet';
import {ConfirmedButton} from '../form/ConfirmedButton';
import {CategoryFields} from './CategoryFields';
import {listOf, type Place} from './place';
import {QuestionFields} from './QuestionFields';
import {useRearrange} from './useRearrange';

/** Edits one category or question. The changes stay in the set's form until that is saved. */
export function PlaceSheet({place, onClose}: {place: Place; onClose: () => void}): ReactElement {
  const {t} = useTranslation('admin');
  const rearrange = useRearrange();
  const {list, index} = listOf(place);
  const last = (useFormContext().getValues(list) as unknown[]).length - 1;
  const part = place.question === undefined ? 'category' : 'question';

  const change = (how: (items: unknown[]) => unknown) => (): void => {
    onClose();
    rearrange.change(list, how);
  };
  const moveBy = (step: number): (() => void) =>
    change(items => items.splice(index + step, 0, ...items.splice(index, 1)));

  return (
    <Sheet title={t(`set.${part}`, {number: index + 1})} onClose={onClose}>
      {part === 'category' ? (
        <CategoryFields name={`${list}.${index}`} />
      ) : (
        <QuestionFields list={list} index={index} />
      )}
      <ButtonRow>
        {index > 0 && (
          <Button kind="outline" icon="up" label={t('set.moveUp')} onPress={moveBy(-1)} />
        )}
        {index < last && (
          <Button kind="outline" icon="down" label={t('set.moveDown')} onPress={moveBy(1)} />
        )}
      </ButtonRow>
      <ConfirmedButton
        label={t('set.remove')}
        question={t('set.removeQuestion')}
        consequence={t(`set.${part}Removal`)}
        onConfirm={change(items => items.splice(index, 1))}
      />
      <Button label={t('set.done')} onPress={onClose} />
    </Sheet>
  );
}
