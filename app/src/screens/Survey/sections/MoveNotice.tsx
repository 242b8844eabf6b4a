import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {MoveChanges} from '@/features/drafts/MoveChanges';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import type {DraftEditor} from '@/sync';

export function MoveNotice({editor}: {editor: DraftEditor}): ReactElement | null {
  const {t} = useTranslation(['survey', 'common']);
  const moved = useDraftValue(editor, () => editor.draft.moved);
  if (!moved) return null;
  return (
    <Notice message={t('move.done')}>
      <MoveChanges move={moved} set={editor.set} />
      <Button
        kind="outline"
        label={t('common:close')}
        onPress={() => editor.note({moved: undefined})}
      />
    </Notice>
  );
}
