import {useFocusEffect} from '@react-navigation/native';
import {clsx} from 'clsx';
import {useCallback, useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type Text} from 'react-native';
import {declareTitle, moveFocusTo} from '@/device/screenReader';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {ColorName} from '@/theme/tokens';
import {Heading} from './Heading';
import {IconButton} from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** True on the four tabs and on sign-in, which have nothing to go back to. */
  root?: boolean;
  /** At the right of the title. */
  action?: ReactNode;
  /** True when the screen moves the focus itself. Otherwise it lands on the title. */
  placesFocus?: boolean;
  /** Of the title. */
  color?: ColorName;
}

export function ScreenHeader({
  title,
  root,
  action,
  placesFocus,
  color = 'heading',
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const heading = useRef<Text>(null);

  useFocusEffect(
    useCallback(() => {
      if (!placesFocus) moveFocusTo(heading.current);
    }, [placesFocus]),
  );
  useFocusEffect(useCallback(() => declareTitle(title), [title]));

  // A browser that opens Sign up or Reset by its address has no screen underneath.
  const goBack = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace('SignIn');

  return (
    <View
      className={clsx('min-h-control flex-row items-center gap-1 pr-2', root ? 'pl-5' : 'pl-1')}
    >
      {!root && <IconButton icon="back" label={t('goBack')} onPress={goBack} />}
      <Heading
        ref={heading}
        level={1}
        color={color}
        variant={root ? 'title' : 'heading'}
        numberOfLines={2}
        className="min-w-0 flex-1 py-1"
      >
        {title}
      </Heading>
      {action}
    </View>
  );
}
