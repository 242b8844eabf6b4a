import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import type {ColorName} from '@/theme/tokens';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  className?: string;
}

export function IconButton({icon, color, className, ...props}: Props): ReactElement {
  return (
    <Touchable
      role="button"
      className={clsx('items-center justify-center rounded-full', className)}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
