import type {ReactElement, ReactNode} from 'react';
import {FormProvider, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Problem} from '@/components/Problem';
import {useAction} from '@/hooks/useAction';
import type {Rules} from '../form/check';
import {useCheckedForm} from '../form/useCheckedForm';
import {useLabel} from '../form/useLabel';
import type {Item, Kind} from '../kinds';
import type {Difference} from '../saving/ConflictSheet';
import {EditorFrame} from '../saving/EditorFrame';
import {useEditing} from '../saving/useEditing';
import {changedFields} from './forms';

interface Props<Own, Values, Input> {
  kind: Kind;
  /** Absent for an item that is not on the server yet. */
  item: Own | undefined;
  rules: Rules<Values, Input>;
  valuesOf(item?: NoInfer<Own>): Values;
  /** For a field of options, the label of the chosen one. */
  optionLabel?(name: string, value: string): string | undefined;
  children: ReactNode;
}

/** The form of a news item, an article or a challenge. */
export function Editor<Own extends Item, Values extends FieldValues, Input extends object>({
  kind,
  item,
  rules,
  valuesOf,
  optionLabel,
  children,
}: Props<Own, Values, Input>): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const label = useLabel();
  const form = useCheckedForm(rules, valuesOf(item));
  const editing = useEditing(kind, item);
  const save = useAction(editing.save);

  const differencesIn = ({before, after}: {before: unknown; after: unknown}): Difference[] =>
    changedFields(valuesOf(before as Own), valuesOf(after as Own)).map(([name, value]) => ({
      title: label(name),
      detail: optionLabel?.(name, value) ?? (value || t('conflict.blank')),
    }));
  const actions = (
    <>
      <Problem of={save} />
      <Button
        label={t('common:save')}
        busy={save.busy}
        onPress={() => void form.handleSubmit(input => save.run(input))()}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <EditorFrame
        {...{kind, editing, actions, differencesIn}}
        isNew={!item}
        refusal={t('notSaved')}
      >
        {children}
      </EditorFrame>
    </FormProvider>
  );
}
