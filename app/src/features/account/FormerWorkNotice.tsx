import {useAtomValue} from 'jotai';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {lostAccountAtom} from '@/atoms/session';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useDerived, useServices} from '@/data/services';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {ClearWorkSheet} from './ClearWorkSheet';
import {useWorkCounts} from './useWorkCounts';

/** Says that an account is gone, and what can become of the work that it left on this device. */
export function FormerWorkNotice(): ReactElement | null {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  const email = useAtomValue(lostAccountAtom);
  const work = useDerived(useServices().engine.former.work);
  const counts = useWorkCounts(work);
  const [clearing, setClearing] = useState(false);
  if (!email && work.length === 0) return null;

  const gone = email ? t('gone.named', {email}) : t('gone.unnamed');
  if (work.length === 0) return <Notice kind="warning" live message={gone} />;
  return (
    <>
      <Notice kind="warning" live message={`${gone}\n${t('gone.kept', {counts})}`}>
        <Button
          kind="outline"
          label={t('gone.again')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          kind="dangerLink"
          className="self-center"
          label={t('gone.clear')}
          onPress={() => setClearing(true)}
        />
      </Notice>
      {clearing && <ClearWorkSheet work={work} onClose={() => setClearing(false)} />}
    </>
  );
}
