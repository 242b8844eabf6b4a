import type {AuditSummary} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Heading} from '@/components/Heading';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {useFormat} from '@/i18n/useFormat';
import {SheetLayer} from '@/modals/SheetLayer';
import {Photo} from './Photo';
import {PhotoDetails} from './PhotoDetails';

export interface PhotoContext {
  question: string;
  /** The category and the spot. */
  place: string;
  /** Absent for a draft. */
  audit?: Pick<AuditSummary, 'submittedAt' | 'auditorId'>;
}

interface Props {
  id: string;
  ids: readonly string[];
  about: PhotoContext | undefined;
  /** Another of `ids`, or none to close. */
  onShow: (id: string | undefined) => void;
}

export function PhotoViewer({id, ids, about, onShow}: Props): ReactElement {
  const {t} = useTranslation(['result', 'common']);
  const format = useFormat();
  const {top, bottom} = useSafeAreaInsets();
  const index = ids.indexOf(id);
  const total = ids.length;
  const title = t(total > 1 ? 'photo.of' : 'photo.name', {number: index + 1, total});
  const step = (by: number): void => onShow(ids[(index + by + total) % total]);
  const close = (): void => onShow(undefined);
  const audit = about?.audit;

  return (
    <SheetLayer title={title} onClose={close}>
      <View
        collapsable={false}
        className="flex-1 bg-white"
        style={{paddingTop: top, paddingBottom: bottom}}
        onAccessibilityEscape={close}
      >
        <View className="flex-row items-center pl-5 pr-2">
          <Heading aria-live="polite" className="min-w-0 flex-1 py-3">
            {title}
          </Heading>
          {total > 1 && (
            <>
              <IconButton icon="back" label={t('photo.previous')} onPress={() => step(-1)} />
              <IconButton icon="forward" label={t('photo.next')} onPress={() => step(1)} />
            </>
          )}
          <IconButton icon="close" label={t('common:close')} onPress={close} />
        </View>
        <Photo key={id} id={id} label={about?.question ?? title} size="full" />
        {about && (
          <ScrollView tabIndex={0} className="max-h-[45%] grow-0">
            <View className="gap-1 px-5 py-4">
              <Text variant="label" color="primary">
                {[about.place, audit && format.date(audit.submittedAt)].filter(Boolean).join(' · ')}
              </Text>
              <Text variant="strong">{about.question}</Text>
              <PhotoDetails id={id} audit={audit} onTakenDown={close} />
            </View>
          </ScrollView>
        )}
      </View>
    </SheetLayer>
  );
}
