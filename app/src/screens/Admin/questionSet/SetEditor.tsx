import type {ManagedQuestionSet} from '@audit/core';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {useActiveQuestionSet} from '@/data/useQuestionSet';
import {useAction} from '@/hooks/useAction';
import {check} from '../form/check';
import {useCheckedForm} from '../form/useCheckedForm';
import {EditorFrame} from '../saving/EditorFrame';
import {useEditing} from '../saving/useEditing';
import {Outline} from './Outline';
import type {Place} from './place';
import {PlaceSheet} from './PlaceSheet';
import {ProblemSheet} from './ProblemSheet';
import {PublishSheet} from './PublishSheet';
import {PUBLISH_RULES, SAVE_RULES} from './setInput';
import {categoryValues} from './setValues';
import {useSetDifferences} from './useSetDifferences';

type Open = {place: Place} | {problemsBy: typeof SAVE_RULES} | {publishing: object} | null;

/** Save takes unfinished work. Publish needs all of it right, and its problems show at their fields. */
export function SetEditor({set}: {set: ManagedQuestionSet}): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const values = useMemo(() => ({categories: set.categories.map(categoryValues)}), [set]);
  const form = useCheckedForm(PUBLISH_RULES, values);
  const editing = useEditing('question-sets', set);
  const save = useAction(editing.save);
  const differencesIn = useSetDifferences();
  const active = useActiveQuestionSet().set;
  const [open, setOpen] = useState<Open>(null);
  const close = (): void => setOpen(null);
  const openPlace = (place: Place): void => setOpen({place});

  // Only the publishing was held back, so there is nothing unsaved to warn about.
  const isHeldBack = editing.choices?.conflict.reason === 'superseded';
  useEffect(() => {
    if (isHeldBack) form.reset(form.getValues());
  }, [isHeldBack, form]);

  function checked(rules: typeof SAVE_RULES, go: (input: object) => void): void {
    const {input} = check(rules, form.getValues());
    if (input) return go(input);
    const explain = (): void => setOpen({problemsBy: rules});
    void form.handleSubmit(explain, explain)();
  }

  const actions = (
    <>
      <Problem of={save} />
      <ButtonRow>
        <Button
          kind="secondary"
          label={t('common:save')}
          busy={save.busy}
          onPress={() => checked(SAVE_RULES, save.run)}
        />
        <Button
          label={t('set.publish')}
          onPress={() => checked(PUBLISH_RULES, publishing => setOpen({publishing}))}
        />
      </ButtonRow>
    </>
  );
  return (
    <FormProvider {...form}>
      <EditorFrame
        {...{editing, actions, differencesIn}}
        kind="question-sets"
        isNew={false}
        refusal={t('set.notReady')}
      >
        {active && active.version !== set.basedOn && (
          <Notice message={t('set.behind', {version: set.basedOn, active: active.version})} />
        )}
        <Outline onOpen={openPlace} />
      </EditorFrame>
      {open && 'place' in open && <PlaceSheet place={open.place} source={set} onClose={close} />}
      {open && 'problemsBy' in open && (
        <ProblemSheet rules={open.problemsBy} onOpen={openPlace} onClose={close} />
      )}
      {open && 'publishing' in open && (
        <PublishSheet onPublish={() => editing.publish(open.publishing)} onClose={close} />
      )}
    </FormProvider>
  );
}
