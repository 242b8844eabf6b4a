import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useOutboxActions} from '@/features/outbox/useOutbox';
import {useStatusWords} from '@/features/outbox/useStatusWords';
import {useAction} from '@/hooks/useAction';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {OutboxItem} from '@/sync';
import {DiscardButton} from './DiscardButton';

/** Why an item needs attention, and what can be done about it. */
export function Remedies({item}: {item: OutboxItem}): ReactElement {
  const {t} = useTranslation(['sync', 'common']);
  const navigation = useAppNavigation();
  const actions = useOutboxActions();
  const {refusal, photoProblems} = useStatusWords().of(item);
  const {run: attempt, problem: failure, busy} = useAction((action: () => unknown) => action());
  const {id, name} = item;

  const button = (label: string, action: () => unknown): ReactElement => (
    <Button kind="outline" label={label} about={name} busy={busy} onPress={() => attempt(action)} />
  );
  const edit = async (copy: Promise<string>): Promise<void> =>
    navigation.navigate('Survey', {draftId: await copy});
  const retry = button(t('common:retry'), () => actions.tryAgain(id));
  const wayOn = (): ReactElement => {
    switch (item.refusal?.code) {
      case 'location_deleted':
        return button(t('toNewLocation'), () => actions.sendToNewLocation(id));
      case 'unknown_question_set':
        return button(t('toCurrentQuestions'), () => edit(actions.copyOnCurrentQuestions(id)));
      default:
        return button(t('editCopy'), () => edit(actions.editableCopy(id)));
    }
  };

  return (
    <View className="gap-2">
      {refusal && (
        <Notice kind="warning" message={refusal.message}>
          {!!refusal.said && <Text variant="meta">{refusal.said}</Text>}
          <ButtonRow>
            {item.kind === 'audit' && wayOn()}
            {retry}
          </ButtonRow>
          <DiscardButton about={name} onDiscard={() => attempt(() => actions.discard(id))} />
        </Notice>
      )}
      {photoProblems.map(({message, photoIds}) => (
        <Notice key={message} kind="warning" message={message}>
          <ButtonRow>
            {button(t('sendWithout', {count: photoIds.length}), () =>
              Promise.all(photoIds.map(photoId => actions.sendWithout(photoId))),
            )}
            {retry}
          </ButtonRow>
        </Notice>
      ))}
      {!!failure && <Notice kind="error" message={failure} />}
    </View>
  );
}
