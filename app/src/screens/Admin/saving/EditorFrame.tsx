import type {ReactElement, ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {LeaveGuard} from '@/modals/LeaveGuard';
import {ConfirmedButton} from '../form/ConfirmedButton';
import type {Kind} from '../kinds';
import {ConflictSheet, type Difference} from './ConflictSheet';
import type {Conflict} from './Saver';
import type {Editing} from './useEditing';

interface Props {
  kind: Kind;
  isNew: boolean;
  editing: Editing;
  /** Shown while fields need correcting. */
  refusal: string;
  /** Save and whatever goes with it. */
  actions: ReactNode;
  differencesIn(conflict: Exclude<Conflict, {reason: 'deleted'}>): Difference[];
  children: ReactNode;
}

/** The frame of every admin form: deleting, conflicts, and asking before changes are lost. */
export function EditorFrame({
  kind,
  isNew,
  editing,
  refusal,
  actions,
  differencesIn,
  children,
}: Props): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const {isDirty, isSubmitted, errors} = useFormState();
  const {choices, done, remove} = editing;
  const footer = (
    <>
      {isSubmitted && Object.keys(errors).length > 0 && <Notice kind="error" message={refusal} />}
      {actions}
    </>
  );
  return (
    <>
      <Screen title={t(isNew ? `${kind}.add` : `${kind}.edit`)} footer={footer}>
        {children}
        {!isNew && (
          <ConfirmedButton
            label={t('common:delete')}
            question={t('deleteQuestion')}
            consequence={t(`${kind}.deletion`)}
            onConfirm={remove}
          />
        )}
      </Screen>
      {choices && (
        <ConflictSheet
          {...choices}
          differences={choices.conflict.reason === 'deleted' ? [] : differencesIn(choices.conflict)}
        />
      )}
      <LeaveGuard unsaved={isDirty && !done} />
    </>
  );
}
