import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {useActiveQuestionSet} from '@/data/useQuestionSet';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import type {DraftEditor} from '@/sync';
import {carriedOver} from '@/sync/drafts/carry';
import {MoveChanges} from './MoveChanges';
import {useDraftActions} from './useDrafts';

/** Offers to move a draft to the questions published since it was started. */
export function NewerQuestions({editor}: {editor: DraftEditor}): ReactElement | null {
  const {t} = useTranslation('survey');
  const drafts = useDraftActions();
  const {set} = useActiveQuestionSet();
  const [asking, setAsking] = useState(false);
  const move = useAction(() => set && drafts.move(editor, set));
  if (!set || set.id === editor.set.id || set.version < editor.set.version) return null;

  const preview = asking && carriedOver(editor.draft, editor.set, set).moved;
  return (
    <Notice message={t('move.offer')}>
      <Button kind="outline" label={t('move.see')} onPress={() => setAsking(true)} />
      {preview && (
        <ConfirmSheet
          title={t('move.title')}
          message={t('move.body')}
          confirm={{kind: 'primary', label: t('move.confirm'), busy: move.busy, onPress: move.run}}
          onClose={() => setAsking(false)}
        >
          <MoveChanges move={preview} set={set} />
          <Problem of={move} />
        </ConfirmSheet>
      )}
    </Notice>
  );
}
