import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

export function Card({className, ...props}: ViewProps): ReactElement {
  return (
    <View
      className={clsx('gap-3 rounded-card border border-grey-tint bg-white p-4', className)}
      {...props}
    />
  );
}
