import {resetDeliverySchema, resetRequestSchema, type ResetDelivery} from '@audit/core';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {EmailField} from '@/features/account/AccountFields';
import {Problem} from '@/components/Problem';
import {Text} from '@/components/Text';
import {usePublicRequest} from '@/data/services';
import {useAction} from '@/hooks/useAction';

/** Without `delivery`, the user already holds a code, which asking again would replace. */
export interface CodeRequest extends Partial<ResetDelivery> {
  email: string;
}

interface Props {
  email: string;
  onDone: (request: CodeRequest) => void;
}

export function CodeRequestForm({email, onDone}: Props): ReactElement {
  const {t} = useTranslation('account');
  const request = usePublicRequest();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: {email},
  });
  const ask = useAction(async (body: CodeRequest) => {
    const how = await request({
      method: 'POST',
      path: '/auth/reset',
      body,
      schema: resetDeliverySchema,
    });
    onDone({...body, ...how});
  });
  const submit = (): void => void handleSubmit(body => ask.run(body))();

  return (
    <>
      <Text color="secondary">{t('reset.intro')}</Text>
      <EmailField control={control} name="email" returnKeyType="go" onSubmitEditing={submit} />
      <Problem of={ask} />
      <View className="gap-2">
        <Button label={t('reset.request')} busy={ask.busy} onPress={submit} />
        <Button
          kind="secondary"
          label={t('reset.haveCode')}
          onPress={() => void handleSubmit(body => onDone(body))()}
        />
      </View>
    </>
  );
}
