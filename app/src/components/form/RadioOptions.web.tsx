import {clsx} from 'clsx';
import {memo, useId, type ReactElement} from 'react';
import {Text} from '../Text';
import type {RadioOptionsProps} from './RadioOptions';

const Caption = memo(function Caption({
  label,
  checked,
}: {
  label: string;
  checked: boolean;
}): ReactElement {
  return (
    <Text variant="strong" color={checked ? 'primary' : 'body'} className="min-w-0">
      {label}
    </Text>
  );
});

/** Real radio inputs: under react-native-web the phone's library has no checked state, Space or arrow keys. */
export function RadioOptions<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioOptionsProps<Value>): ReactElement {
  const name = useId();
  return (
    <div role="radiogroup" aria-label={label} className="flex flex-wrap gap-2">
      {options.map(option => {
        const checked = option.value === value;
        return (
          <label
            key={option.value}
            className={clsx(
              'option box-border flex min-h-control max-w-full flex-[1_1_max(45%,7.5rem)] cursor-pointer items-center gap-2 rounded-option border border-solid p-2.5 active:opacity-70',
              checked ? 'border-primary bg-tint' : 'border-outline bg-white',
            )}
          >
            <input
              type="radio"
              name={name}
              checked={checked}
              onChange={() => onChange(option.value)}
              className="m-0 size-5 shrink-0 accent-primary !outline-none"
            />
            <Caption label={option.label} checked={checked} />
          </label>
        );
      })}
    </div>
  );
}
