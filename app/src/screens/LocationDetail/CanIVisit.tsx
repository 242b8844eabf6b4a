import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {textScale} from '@/device/textScale';
import {FindingPhotos} from '@/features/findings/FindingPhotos';
import {STATUS_LOOKS} from '@/features/findings/statusLooks';
import {useWording} from '@/features/findings/useWording';
import type {Findings} from '@/report/facts/findings';
import {describeVisit, type VisitLine} from './visit';

function Line({title, status, text, date}: VisitLine): ReactElement {
  const {tone, icon} = STATUS_LOOKS[status];
  const alarming = tone === 'red';
  return (
    <View
      accessible
      role="listitem"
      className="flex-row flex-wrap gap-x-3 gap-y-1 border-b border-divider py-2.5"
    >
      <View className="max-w-full" style={{width: 120 * textScale()}}>
        <Text variant="hint" color="secondary">
          {title}
        </Text>
      </View>
      <View className="shrink grow flex-row gap-2" style={{flexBasis: 170 * textScale()}}>
        <Icon name={icon} color={tone} size={20} />
        <View className="min-w-0 flex-1">
          <Text variant={alarming ? 'label' : 'hint'} color={alarming ? 'red' : 'body'}>
            {text}
          </Text>
          {!!date && (
            <Text variant="meta" color="secondary">
              {date}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

/** The way in, toilet, lift and parking, a line for each need, and the entrance's photo. */
export function CanIVisit({findings}: {findings: Findings}): ReactElement {
  const wording = useWording();
  const {places, needs, photo} = useMemo(
    () => describeVisit(wording, findings),
    [wording, findings],
  );
  return (
    <>
      <View role="list">
        {[...places, ...needs].map(line => (
          <Line key={line.title} {...line} />
        ))}
      </View>
      {photo && (
        <View className="gap-2">
          <Text variant="hint" color="secondary">
            {photo.place}
          </Text>
          <FindingPhotos findings={findings} finding={photo.finding} ids={[photo.id]} />
        </View>
      )}
    </>
  );
}
