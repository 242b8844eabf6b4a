import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Notice} from '@/components/Notice';
import {askBeforeClosing} from '@/device/closing';
import {textScale} from '@/device/textScale';

/** Under this width, at the user's text size, the words would crowd out the title, so only the sign shows. */
const ROOMY = 340;

export function SaveState({saved}: {saved: boolean}): ReactElement {
  const {t} = useTranslation('survey');
  const label = t(saved ? 'saved' : 'notSaved');
  const [tone, icon] = saved ? (['green', 'done'] as const) : (['red', 'warning'] as const);
  const {width} = useWindowDimensions();
  return width / textScale() < ROOMY ? (
    <View accessible role="img" aria-label={label} className="px-2">
      <Icon name={icon} color={tone} size={32} />
    </View>
  ) : (
    <View className="pl-1 pr-3">
      <Badge tone={tone} icon={icon} label={label} />
    </View>
  );
}

export function SaveFailure({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  useEffect(askBeforeClosing, []);
  return (
    <View className="bg-white p-3">
      <Notice kind="error" message={t('saveFailed')}>
        <Button kind="outline" label={t('common:retry')} onPress={onRetry} />
      </Notice>
    </View>
  );
}
