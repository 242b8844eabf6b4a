import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, ScrollView, StyleSheet, View, type Text} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Heading} from '@/components/Heading';
import {IconButton} from '@/components/IconButton';
import {moveFocusTo} from '@/device/screenReader';
import type {SheetProps} from '@/modals/Sheet';
import {colors, radii} from '@/theme/tokens';

const CLOSING_DISTANCE = 80;
const CLOSING_SPEED = 800;

/** A card over the foot of the map, which stays usable. Pulling its title down closes it. */
export function SwipeSheet({title, onClose, children}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const heading = useRef<Text>(null);
  const pulled = useSharedValue(0);
  const pull = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({translationY}) => {
      'worklet';
      pulled.set(Math.max(0, translationY));
    },
    onDeactivate: ({translationY, velocityY}) => {
      'worklet';
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED) scheduleOnRN(onClose);
      else pulled.set(withTiming(0));
    },
  });
  const follow = useAnimatedStyle(() => ({transform: [{translateY: pulled.get()}]}));

  useEffect(() => moveFocusTo(heading.current), []);
  useFocusEffect(
    useCallback(() => {
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => back.remove();
    }, [onClose]),
  );

  return (
    <Animated.View entering={SlideInDown} style={styles.place}>
      <Animated.View style={[styles.card, follow]} onAccessibilityEscape={onClose}>
        <GestureDetector gesture={pull}>
          <View collapsable={false} className="pl-5 pr-2 pt-2">
            <View className="h-1 w-10 self-center rounded-full bg-outline" />
            <View className="flex-row items-start">
              <Heading ref={heading} variant="title" numberOfLines={3} className="flex-1 py-2.5">
                {title}
              </Heading>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView>
          <View className="gap-4 px-5 pb-5">{children}</View>
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: {position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '95%'},
  card: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
    boxShadow: `0 0 12px ${colors.scrim}`,
  },
});
