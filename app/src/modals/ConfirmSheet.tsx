import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Text} from '@/components/Text';
import {Sheet, type SheetProps} from './Sheet';

interface Props extends SheetProps {
  message: string;
  confirm: ButtonProps;
}

export function ConfirmSheet({message, confirm, children, ...sheet}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text>{message}</Text>
      {children}
      <ButtonRow>
        <Button kind="secondary" label={t('cancel')} onPress={sheet.onClose} />
        <Button kind="danger" {...confirm} />
      </ButtonRow>
    </Sheet>
  );
}
