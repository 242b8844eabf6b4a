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
    resolver(typed) {
      const {input, problems} = check(rules, typed);
      if (input) return {values: input, errors: {}};
      const errors = {};
      for (const [name, problem] of problems)
        set(errors, name, {type: 'rule', message: t(problem)});
      return {values: {}, errors};
    },
  });

  // A change to one field may settle another's problem, and the library checks only the one.
  const {watch, trigger} = form;
  const {isSubmitted} = form.formState;
  useEffect(
    () => (isSubmitted ? watch(() => void trigger()).unsubscribe : undefined),
    [isSubmitted, watch, trigger],
  );
  return form;
}
