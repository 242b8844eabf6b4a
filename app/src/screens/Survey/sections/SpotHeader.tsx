import {LIMITS, type Section} from '@audit/core';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TextField} from '@/components/form/TextField';
import {IconButton} from '@/components/IconButton';
import {useDraftTally} from '@/features/drafts/useDraftEditor';
import {useFormat} from '@/i18n/useFormat';
import {useLocalize} from '@/i18n/useLanguage';
import type {DraftEditor} from '@/sync';
import {Tab, TabStrip} from '../components/TabStrip';
import type {GoTo} from '../hooks/useSurveyPosition';
import {firstKeyOf} from '../pages';

export interface SpotProps {
  editor: DraftEditor;
  section: Section;
  goTo: GoTo;
}

interface TabProps extends Omit<SpotProps, 'section'> {
  category: Section['category'];
  spotId: string | undefined;
  title: string;
  firstKey: string;
  selected: boolean;
}

const SpotTab = memo(function SpotTab(props: TabProps): ReactElement {
  const {editor, category, spotId, title, firstKey, selected, goTo} = props;
  const unanswered = useDraftTally(editor, () => editor.at(category, spotId).unanswered);
  return (
    <Tab title={title} unanswered={unanswered} selected={selected} onPress={() => goTo(firstKey)} />
  );
});

/** The spots of a category, and the name of the one that is open. */
export function SpotHeader({
  editor,
  section,
  spotId,
  goTo,
}: SpotProps & {spotId: string}): ReactElement {
  const {t} = useTranslation('survey');
  const format = useFormat();
  const localize = useLocalize();
  const {category, spots} = section;
  const index = spots.findIndex(spot => spot?.id === spotId);
  const name = format.spot(section, spotId);

  const remove = (): void => {
    const neighbour = spots[index - 1] ?? spots[index + 1];
    editor.removeSpot(spotId);
    goTo(firstKeyOf({...section, spots: [neighbour]}), {stepped: true});
  };
  return (
    <View className="overflow-hidden rounded-card bg-white">
      <TabStrip label={localize(category.title)}>
        {spots.map(spot => (
          <SpotTab
            key={spot?.id}
            editor={editor}
            category={category}
            spotId={spot?.id}
            title={format.spot(section, spot?.id)}
            firstKey={firstKeyOf(section, spot?.id)}
            selected={spot?.id === spotId}
            goTo={goTo}
          />
        ))}
      </TabStrip>
      <View className="flex-row items-end gap-1 py-3 pl-4 pr-1">
        <View className="min-w-0 flex-1">
          <TextField
            label={t('spots.name', {noun: localize(category.spots?.noun ?? category.title)})}
            placeholder={name}
            maxLength={LIMITS.name}
            value={spots[index]?.name ?? ''}
            onChangeText={text => editor.renameSpot(spotId, text)}
          />
        </View>
        <IconButton
          icon="trash"
          color="secondary"
          label={t('spots.remove', {name})}
          onPress={remove}
        />
      </View>
    </View>
  );
}
