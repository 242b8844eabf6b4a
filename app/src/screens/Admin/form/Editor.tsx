import {useState, type ReactElement, type ReactNode} from 'react';
import {FormProvider, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {LeaveGuard} from '@/modals/LeaveGuard';
import type {Kind} from '../kinds';
import type {Rules} from './check';
import {ConfirmedButton} from './ConfirmedButton';
import {useChanges} from './useChanges';
import {useCheckedForm} from './useCheckedForm';

interface Props<Values, Input> {
  kind: Kind;
  /** Absent for an item that is not on the server yet. */
  id: string | undefined;
  rules: Rules<Values, Input>;
  values: Values;
  /** Called when Save or Publish finds problems. */
  onRefused?: () => void;
  children: ReactNode;
}

/** The frame of every admin form: saving, publishing, deleting, and asking before changes are lost. */
export function Editor<Values extends FieldValues, Input>({
  kind,
  id,
  rules,
  values,
  onRefused,
  children,
}: Props<Values, Input>): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const form = useCheckedForm(rules, values);
  const {isDirty, isSubmitted, errors} = form.formState;
  const changes = useChanges(kind, id);
  const save = useAction(changes.save);
  const publish = useAction(changes.publish);
  const [publishing, setPublishing] = useState<Input | null>(null);
  const checked = (use: (input: Input) => void) => (): void =>
    void form.handleSubmit(input => use(input), onRefused)();

  const footer = (
    <>
      {isSubmitted && Object.keys(errors).length > 0 && (
        <Notice kind="error" message={t('notSaved')} />
      )}
      <Problem of={save} />
      <ButtonRow>
        <Button
          kind={kind === 'question-sets' ? 'secondary' : 'primary'}
          label={t('common:save')}
          busy={save.busy}
          onPress={checked(save.run)}
        />
        {kind === 'question-sets' && (
          <Button label={t('set.publish')} onPress={checked(setPublishing)} />
        )}
      </ButtonRow>
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={t(id ? `${kind}.edit` : `${kind}.add`)} footer={footer}>
        {children}
        {!!id && (
          <ConfirmedButton
            label={t('common:delete')}
            question={t('deleteQuestion')}
            consequence={t(`${kind}.deletion`)}
            onConfirm={changes.remove}
          />
        )}
      </Screen>
      {publishing && !changes.done && (
        <ConfirmSheet
          title={t('set.publishQuestion')}
          message={t('set.publishing')}
          confirm={{
            kind: 'primary',
            label: t('set.publish'),
            busy: publish.busy,
            onPress: () => publish.run(publishing),
          }}
          onClose={() => setPublishing(null)}
        >
          <Problem of={publish} />
        </ConfirmSheet>
      )}
      <LeaveGuard unsaved={isDirty && !changes.done} />
    </FormProvider>
  );
}
