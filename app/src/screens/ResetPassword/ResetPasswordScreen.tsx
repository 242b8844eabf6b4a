import {useAtom} from 'jotai';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {entryEmailAtom} from '@/atoms/session';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import type {ScreenProps} from '@/navigation/routes';
import {CodeRequestForm, type CodeRequest} from './CodeRequestForm';
import {NewPasswordForm} from './NewPasswordForm';

export function ResetPasswordScreen({navigation}: ScreenProps<'ResetPassword'>): ReactElement {
  const {t} = useTranslation('account');
  const [email, setEmail] = useAtom(entryEmailAtom);
  const [request, setRequest] = useState<CodeRequest>({email});
  const [step, setStep] = useState<'request' | 'code' | 'done'>('request');

  return (
    // The key puts the focus back on the title at each step.
    <Screen key={step} title={t('reset.title')}>
      {step === 'request' && (
        <CodeRequestForm
          email={request.email}
          onDone={made => {
            setRequest(made);
            setEmail(made.email);
            setStep('code');
          }}
        />
      )}
      {step === 'code' && (
        <NewPasswordForm
          request={request}
          onBack={() => setStep('request')}
          onDone={() => setStep('done')}
        />
      )}
      {step === 'done' && (
        <>
          <Notice kind="success" live message={t('reset.done')} />
          <Button label={t('signIn')} onPress={() => navigation.popTo('SignIn')} />
        </>
      )}
    </Screen>
  );
}
