import type {ManagedQuestionSet} from '@audit/core';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@/components/Notice';
import {useActiveQuestionSet} from '@/data/useQuestionSet';
import {Editor} from '../form/Editor';
import {Outline} from './Outline';
import type {Place} from './place';
import {PlaceSheet} from './PlaceSheet';
import {ProblemSheet} from './ProblemSheet';
import {PublishedSet} from './PublishedSet';
import {categoryValues, SET_RULES} from './setForm';

export function SetEditor({set}: {set: ManagedQuestionSet}): ReactElement {
  const {t} = useTranslation('admin');
  const active = useActiveQuestionSet().set?.version ?? 0;
  const [sheet, setSheet] = useState<Place | 'problems' | null>(null);
  const values = useMemo(() => ({categories: set.categories.map(categoryValues)}), [set]);
  const close = (): void => setSheet(null);

  if (set.status !== 'unpublished') return <PublishedSet set={set} />;
  return (
    <Editor
      kind="question-sets"
      id={set.id}
      rules={SET_RULES}
      values={values}
      onRefused={() => setSheet('problems')}
    >
      {active > (set.basedOn ?? active) && (
        <Notice kind="warning" message={t('set.behind', {version: set.basedOn, active})} />
      )}
      <Outline onOpen={setSheet} />
      {sheet === 'problems' ? (
        <ProblemSheet onOpen={setSheet} onClose={close} />
      ) : (
        sheet && <PlaceSheet place={sheet} onClose={close} />
      )}
    </Editor>
  );
}
