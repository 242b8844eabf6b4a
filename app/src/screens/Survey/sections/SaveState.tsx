import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {textScale} from '@/device/textScale';
import type {DraftHead} from '@/sync';

/** Under this width, at the user's text size, the words would crowd out the title, so only the sign shows. */
const ROOMY = 340;

const NOT_SAVED = {words: 'notSaved', tone: 'red', icon: 'warning'} as const;
const LOOKS = {
  saved: {words: 'saved', tone: 'green', icon: 'done'},
  saving: {words: 'saving', tone: 'grey', icon: 'clock'},
  failed: NOT_SAVED,
  gone: NOT_SAVED,
} as const;

export function SaveState({state}: {state: DraftHead['saveState']}): ReactElement {
  const {t} = useTranslation('survey');
  const {words, tone, icon} = LOOKS[state];
  const {width} = useWindowDimensions();
  return width / textScale() < ROOMY ? (
    <View accessible role="img" aria-label={t(words)} className="px-2">
      <Icon name={icon} color={tone} size={32} />
    </View>
  ) : (
    <View className="pl-1 pr-3">
      <Badge tone={tone} icon={icon} label={t(words)} />
    </View>
  );
}
