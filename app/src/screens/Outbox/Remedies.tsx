import {ERRORS, isErrorCode} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useOutboxActions} from '@/features/outbox/useOutbox';
import {useAction} from '@/hooks/useAction';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {OutboxItem, PhotoProblem} from '@/sync';
import {FILE_MISSING, type Refusal} from '@/sync/format';
import {DiscardButton} from './DiscardButton';

function byCode(problems: PhotoProblem[]): [PhotoProblem, ...PhotoProblem[]][] {
  const groups = new Map<string, [PhotoProblem, ...PhotoProblem[]]>();
  for (const problem of problems)
    groups.set(problem.code, [problem, ...(groups.get(problem.code) ?? [])]);
  return [...groups.values()];
}

/** Why an item needs attention, and what can be done about it. */
export function Remedies({item}: {item: OutboxItem}): ReactElement {
  const {t} = useTranslation(['sync', 'common', 'errors']);
  const navigation = useAppNavigation();
  const actions = useOutboxActions();
  const {run: attempt, problem: failure, busy} = useAction((action: () => unknown) => action());
  const {id, name, refusal} = item;

  const reasonOf = ({code, message}: Refusal): string =>
    isErrorCode(code) ? t(`errors:${code}`) : message;
  const editCopy = async (): Promise<void> =>
    navigation.navigate('Survey', {draftId: await actions.editableCopy(id)});
  const retry = (
    <Button
      kind="outline"
      label={t('common:retry')}
      about={name}
      onPress={() => attempt(() => actions.tryAgain(id))}
    />
  );

  return (
    <View className="gap-2">
      {refusal && (
        <Notice kind="warning" message={t('refused', {reason: reasonOf(refusal)})}>
          {isErrorCode(refusal.code) && refusal.message !== ERRORS[refusal.code].message && (
            <Text variant="meta">{t('serverSaid', {message: refusal.message})}</Text>
          )}
          <ButtonRow>
            {item.kind === 'audit' && (
              <Button
                kind="outline"
                label={t('editCopy')}
                about={name}
                busy={busy}
                onPress={() => attempt(editCopy)}
              />
            )}
            {retry}
          </ButtonRow>
          <DiscardButton about={name} onDiscard={() => attempt(() => actions.discard(id))} />
        </Notice>
      )}
      {byCode(item.photoProblems).map(([problem, ...alike]) => {
        const count = 1 + alike.length;
        const message =
          problem.code === FILE_MISSING.code
            ? t('photoMissing', {count})
            : t('photoRefused', {count, reason: reasonOf(problem)});
        const giveUp = (): void =>
          [problem, ...alike].forEach(({photoId}) => actions.sendWithout(photoId));
        return (
          <Notice key={problem.code} kind="warning" message={message}>
            <ButtonRow>
              <Button
                kind="outline"
                label={t('sendWithout', {count})}
                about={name}
                onPress={() => attempt(giveUp)}
              />
              {retry}
            </ButtonRow>
          </Notice>
        );
      })}
      {!!failure && <Notice kind="error" message={failure} />}
    </View>
  );
}
