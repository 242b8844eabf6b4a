import type {Section} from '@audit/core';
import {use, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {announce} from '@/device/screenReader';
import {confirmAsBefore, unconfirmed} from '@/features/drafts/earlier';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {useLocalize} from '@/i18n/useLanguage';
import type {DraftEditor} from '@/sync';
import {EarlierContext} from '../hooks/useEarlier';
import type {Steps} from '../hooks/useSteps';

interface Props {
  editor: DraftEditor;
  section: Section;
  steps: Steps;
}

/** In a re-audit, answers what is left of a category as before, and moves on. */
export function ConfirmRest({editor, section, steps}: Props): ReactElement | null {
  const {t} = useTranslation('survey');
  const category = useLocalize()(section.category.title);
  const earlier = use(EarlierContext);
  const count = useDraftValue(editor, () =>
    earlier.size > 0 ? unconfirmed(editor, section, earlier).length : 0,
  );
  // Once shown it stays, or the cards would jump when the last one is answered.
  const [offered, setOffered] = useState(false);
  if (count > 0 && !offered) setOffered(true);
  if (!offered) return null;

  const confirm = (): void => {
    confirmAsBefore(editor, unconfirmed(editor, section, earlier), earlier);
    announce(t('earlier.confirmed', {count}));
    steps.toUnanswered();
  };
  const spots = section.spots.length;
  return (
    <Notice message={t(spots > 1 ? 'earlier.restOfSpots' : 'earlier.rest', {category, spots})}>
      <Button
        kind="outline"
        icon="repeat"
        label={t('earlier.confirmRest', {left: count})}
        disabled={count === 0}
        onPress={confirm}
      />
    </Notice>
  );
}
