import type {Category} from '@audit/core';
import {useEffect, useState, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Sheet} from '@/modals/Sheet';
import {ConfirmedButton} from '../form/ConfirmedButton';
import {CategoryFields} from './CategoryFields';
import {keyFor, keysIn} from './keys';
import {listOf, type Place} from './place';
import {QuestionFields} from './QuestionFields';
import type {SetValues} from './setValues';
import {useRearrange} from './useRearrange';

interface Props {
  place: Place;
  /** The set as it was opened. A new question must not take the key of one removed from it. */
  source: {categories: Category[]};
  onClose: () => void;
}

/** Edits one category or question. The changes stay in the set's form until that is saved. */
export function PlaceSheet({place, source, onClose}: Props): ReactElement {
  const {t} = useTranslation('admin');
  const {getValues, setValue, setFocus} = useFormContext();
  const rearrange = useRearrange();
  const {list, index} = listOf(place);
  const name = `${list}.${index}`;
  const typed = (field: string): string => (getValues(field) as string).trim();
  const [openedKey] = useState(() => typed(`${name}.key`));
  const last = (getValues(list) as unknown[]).length - 1;
  const part = place.question === undefined ? 'category' : 'question';
  const followUps = part === 'question' ? rearrange.followUpsOf(place.category, openedKey) : [];

  // After the sheet has taken the focus for itself.
  useEffect(() => {
    const timer = setTimeout(() => place.field && setFocus(place.field));
    return () => clearTimeout(timer);
  }, [place, setFocus]);

  function settledKey(): string {
    const english = typed(`${name}.${part === 'category' ? 'title' : 'text'}.en`);
    if (typed(`${name}.key`) || !english) return typed(`${name}.key`);
    const taken = keysIn([...(getValues() as SetValues).categories, ...source.categories]);
    return keyFor(english, taken, typed(`categories.${place.category}.key`));
  }
  function close(): void {
    const key = settledKey();
    if (key !== typed(`${name}.key`)) setValue(`${name}.key`, key, {shouldDirty: true});
    if (followUps.length > 0 && key && key !== openedKey)
      rearrange.relink(place.category, openedKey, key);
    onClose();
  }
  const moveBy = (step: number) => (): void => {
    close();
    rearrange.move(place, step);
  };
  function remove(): void {
    onClose();
    if (followUps.length > 0) rearrange.relink(place.category, openedKey, '');
    rearrange.remove(place);
  }

  const orphans = t('set.parentRemoval', {numbers: followUps.map(at => at + 1).join(', ')});
  return (
    <Sheet title={t(`set.${part}`, {number: index + 1})} onClose={close}>
      {part === 'category' ? (
        <CategoryFields name={name} />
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
        consequence={followUps.length > 0 ? orphans : t(`set.${part}Removal`)}
        onConfirm={remove}
      />
      <Button label={t('set.done')} onPress={close} />
    </Sheet>
  );
}
