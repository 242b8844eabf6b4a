import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {askBeforeClosing} from '@/device/closing';
import {ConfirmSheet} from './ConfirmSheet';

/** Asks before a screen with unsaved typing is left. */
export function LeaveGuard({unsaved}: {unsaved: boolean}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({data}) => setLeaving(data.action));
  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);

  return (
    leaving && (
      <ConfirmSheet
        title={t('leave.title')}
        message={t('leave.body')}
        confirm={{label: t('leave.confirm'), onPress: () => navigation.dispatch(leaving)}}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
