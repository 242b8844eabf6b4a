import {healthSchema} from '@audit/core';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ApiError} from '@/api';
import {Button} from '@/components/Button';
import {FormField} from '@/components/form/FormField';
import {Problem} from '@/components/Problem';
import {useServices} from '@/data/services';
import {serverSchemes, serverUrl as defaultUrl} from '@/device/platform';
import {useAction} from '@/hooks/useAction';
import {Sheet} from '@/modals/Sheet';
import {readServerAddress} from '@/sync/session/serverAddress';

/** An address is taken only once our server has answered there, so that no password goes to a typing mistake. */
export function ServerSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation('account');
  const {engine} = useServices();
  const {control, handleSubmit, setError} = useForm({defaultValues: {address: engine.serverUrl}});
  const choose = (url: string): void => {
    engine.chooseServer(url);
    onClose();
  };
  const connect = useAction(async (address: string) => {
    const reading = readServerAddress(address, serverSchemes);
    if ('problem' in reading) return setError('address', {message: t(`server.${reading.problem}`)});
    try {
      await engine.transportTo(reading.url)({path: '/health', schema: healthSchema});
      choose(reading.url);
    } catch (error) {
      const kind = error instanceof ApiError ? error.kind : undefined;
      if (kind !== 'unreachable' && kind !== 'not_ours') throw error;
      setError('address', {message: t(`server.${kind}`)});
    }
  });
  const submit = (): void => void handleSubmit(({address}) => connect.run(address))();

  return (
    <Sheet title={t('server.title')} onClose={onClose}>
      <FormField
        control={control}
        name="address"
        label={t('server.address')}
        hint={t('server.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Problem of={connect} />
      <Button label={t('server.connect')} busy={connect.busy} onPress={submit} />
      {!!defaultUrl && engine.serverUrl !== defaultUrl && (
        <Button
          kind="link"
          className="self-center"
          label={t('server.default', {address: defaultUrl.replace('https://', '')})}
          onPress={() => choose(defaultUrl)}
        />
      )}
    </Sheet>
  );
}
