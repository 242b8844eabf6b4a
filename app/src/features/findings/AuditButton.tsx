import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '@/components/Button';
import {useStartAudit} from '@/features/drafts/useStartAudit';

interface Props extends Pick<ButtonProps, 'kind'> {
  locationId: string;
  audited: boolean;
  onLeave?: () => void;
}

/** Starts an audit of the location, or continues its draft, and says which. */
export function AuditButton({locationId, audited, kind, onLeave}: Props): ReactElement {
  const {t} = useTranslation(['result', 'survey']);
  const {continues, start} = useStartAudit(locationId);
  const fresh = audited ? 'reaudit' : 'audit';
  const press = (): void => {
    onLeave?.();
    start();
  };
  return (
    <Button kind={kind} label={t(continues ? 'survey:setup.resume' : fresh)} onPress={press} />
  );
}
