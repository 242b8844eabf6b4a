import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {Section} from '@/components/Section';
import {useHasUnsentWork, useWorkFile} from './useWorkFile';

/** Saves this device's unsent work as a file, or opens one from another device. */
export function WorkFileActions(): ReactElement {
  const {t} = useTranslation('transfer');
  const {save, open, hasMore, outcome} = useWorkFile();
  const hasWork = useHasUnsentWork();
  return (
    <Section title={t('title')} hint={t('hint')}>
      <ButtonRow>
        {hasWork && (
          <Button
            kind="outline"
            label={t(hasMore ? 'saveNext' : 'save')}
            busy={save.busy}
            onPress={save.run}
          />
        )}
        <Button kind="outline" label={t('open')} busy={open.busy} onPress={open.run} />
      </ButtonRow>
      {outcome && <Notice live {...outcome} />}
      <Problem of={save} />
      <Problem of={open} />
    </Section>
  );
}
