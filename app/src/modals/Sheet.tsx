import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DoubleTapGuard} from '@/components/DoubleTapGuard';
import {FormScroll} from '@/components/FormScroll';
import {Heading} from '@/components/Heading';
import {IconButton} from '@/components/IconButton';
import {SheetLayer} from './SheetLayer';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A dialog at the foot of the screen. It is open for as long as it is rendered. */
export function Sheet({title, onClose, children}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <SheetLayer title={title} onClose={onClose}>
      <View
        // A flattened view is not the parent of its children, and would miss VoiceOver's escape.
        collapsable={false}
        className="flex-1 items-center bg-scrim"
        style={{paddingTop: top}}
        onAccessibilityEscape={onClose}
      >
        <View
          aria-hidden
          className="min-h-6 w-full flex-1"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          className="w-full max-w-[480px] shrink rounded-t-sheet bg-white"
          style={{paddingBottom: bottom}}
        >
          <FormScroll fitsContent>
            <View className="flex-row items-start pl-5 pr-2 pt-3">
              <Heading variant="title" className="min-w-0 flex-1 py-2.5">
                {title}
              </Heading>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            <View className="gap-4 px-5 pb-5 pt-1">{children}</View>
          </FormScroll>
        </View>
        <DoubleTapGuard />
      </View>
    </SheetLayer>
  );
}
