import {useEffect} from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {check, type Rules} from './check';

const PAUSE_MS = 300;

/** A form that submits what its rules make of the typed values. */
export function useCheckedForm<Values extends FieldValues, Input>(
  rules: Rules<Values, Input>,
  values: Values,
  mode: 'onSubmit' | 'onTouched' = 'onSubmit',
): UseFormReturn<Values, unknown, Input> {
  const {t} = useTranslation(['admin', 'common']);
  const form = useForm<Values, unknown, Input>({
    defaultValues: values as DefaultValues<Values>,
    mode,
    reValidateMode: 'onSubmit',
    resolver(typed) {
      const {input, problems} = check(rules, typed);
      if (input) return {values: input, errors: {}};
      const errors = {};
      for (const [name, problem] of problems)
        set(errors, name, {type: 'rule', message: t(problem)});
      return {values: {}, errors};
    },
  });

  // A change to one field may settle another's problem, so the whole form is checked again. That
  // waits for a pause in typing, since a question set may hold thousands of fields.
  const {watch, trigger} = form;
  const {isSubmitted} = form.formState;
  useEffect(() => {
    if (!isSubmitted) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    const {unsubscribe} = watch(() => {
      clearTimeout(timer);
      timer = setTimeout(() => void trigger(), PAUSE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isSubmitted, watch, trigger]);
  return form;
}
