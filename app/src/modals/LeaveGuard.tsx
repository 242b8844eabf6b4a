import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {askBeforeClosing} from '@/device/closing';
import {ConfirmSheet} from './ConfirmSheet';

interface Props {
  unsaved: boolean;
  /** What leaving would lose, if it is more than typing. */
  words?: {title: string; message: string; confirm: string};
}

/** Asks before a screen with unsaved typing is left. */
export function LeaveGuard({unsaved, words}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({data}) => setLeaving(data.action));
  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);

  return (
    leaving && (
      <ConfirmSheet
        title={words?.title ?? t('leave.title')}
        message={words?.message ?? t('leave.body')}
        confirm={{
          label: words?.confirm ?? t('leave.confirm'),
          onPress: () => navigation.dispatch(leaving),
        }}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
