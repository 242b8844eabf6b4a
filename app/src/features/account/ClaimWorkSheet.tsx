import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Problem} from '@/components/Problem';
import {Text} from '@/components/Text';
import {useAccount, useDerived, useServices} from '@/data/services';
import {announce} from '@/device/screenReader';
import {useAction} from '@/hooks/useAction';
import {Sheet} from '@/modals/Sheet';
import {ClearWorkSheet} from './ClearWorkSheet';
import {useWorkCounts} from './useWorkCounts';

/** Offers the work that a gone account of the same email left here. Once closed, it is back at the next launch. */
export function ClaimWorkSheet(): ReactElement | null {
  const {t} = useTranslation('account');
  const account = useAccount();
  const {former} = useServices().engine;
  const work = useDerived(former.work).filter(({userId}) => former.isHeir(account.userId, userId));
  const counts = useWorkCounts(work);
  const [step, setStep] = useState<'offer' | 'clear' | 'later'>('offer');
  const claim = useAction(async () => {
    await former.claim(account);
    announce(t('claim.done'));
  });

  if (work.length === 0 || step === 'later') return null;
  if (step === 'clear') return <ClearWorkSheet work={work} onClose={() => setStep('offer')} />;
  return (
    <Sheet title={t('claim.title')} onClose={() => setStep('later')}>
      <Text>{t('claim.body', {counts})}</Text>
      <Problem of={claim} />
      <ButtonRow favourLast>
        <Button
          kind="secondary"
          label={t('gone.clear')}
          disabled={claim.busy}
          onPress={() => setStep('clear')}
        />
        <Button label={t('claim.action')} busy={claim.busy} onPress={claim.run} />
      </ButtonRow>
    </Sheet>
  );
}
