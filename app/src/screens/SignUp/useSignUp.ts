import {healthSchema, type SignUp} from '@audit/core';
import {useQuery} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {ApiError, isRefusal} from '@/api';
import {useServices} from '@/data/services';
import {useAccountLanguage} from '@/features/account/useAccountLanguage';
import {useAction, type Action} from '@/hooks/useAction';
import {useLanguage} from '@/i18n/useLanguage';

type Fields = Omit<SignUp, 'language'>;

export function useSignUp(): {enter: Action<[Fields]>; needsCode: boolean} {
  const {engine} = useServices();
  const {tag} = useLanguage();
  const language = useAccountLanguage();
  const perhapsMade = useRef(false);
  const [codeRefused, setCodeRefused] = useState(false);
  const health = useQuery({
    queryKey: ['health', engine.serverUrl],
    queryFn: () => engine.transport({path: '/health', schema: healthSchema}),
  });

  const enter = useAction(async (fields: Fields) => {
    const user = await engine.signUp({...fields, language: tag}).catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === 'sign_up_code') setCodeRefused(true);
      if (!isRefusal(error)) perhapsMade.current = true;
      if (error.code !== 'email_taken' || !perhapsMade.current) throw error;
      // The earlier try made the account, and only its reply was lost.
      const {email, password} = fields;
      return engine.signIn({email, password}).catch(() => Promise.reject(error));
    });
    await language.settle(user);
  });
  return {enter, needsCode: codeRefused || health.data?.signUp === 'code'};
}
