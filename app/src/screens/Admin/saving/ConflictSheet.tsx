import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Problem} from '@/components/Problem';
import {Text} from '@/components/Text';
import {useAction} from '@/hooks/useAction';
import {Sheet} from '@/modals/Sheet';
import type {Choices} from './useEditing';

/** One thing that somebody else changed. */
export interface Difference {
  title: string;
  detail: string;
}

/** Few enough to leave the choices in view. */
const FIRST_SHOWN = 3;
const MORE_SHOWN = 50;

interface Props extends Choices {
  differences: Difference[];
}

/** Shows what somebody else did, and lets the admin decide. The typed work stays in the form. */
export function ConflictSheet({
  conflict,
  publishing,
  replace,
  keepApart,
  dismiss,
  differences,
}: Props): ReactElement {
  const {t} = useTranslation('admin');
  const action = useAction((chosen: () => Promise<void>) => chosen());
  const versions = conflict.reason === 'superseded' && {
    version: conflict.before.version,
    active: conflict.after.version,
  };
  const [shown, setShown] = useState(FIRST_SHOWN);
  const hidden = differences.length - shown;
  const choice = (chosen: () => Promise<void>): {disabled: boolean; onPress(): void} => ({
    disabled: action.busy,
    onPress: () => action.run(chosen),
  });

  return (
    <Sheet title={t(`conflict.${conflict.reason}.title`)} onClose={dismiss}>
      <Text>{t(`conflict.${conflict.reason}.body`, {...versions})}</Text>
      {differences.length > 0 && (
        <View className="gap-3 rounded-card bg-fill p-3">
          {differences.slice(0, shown).map(({title, detail}, index) => (
            <View key={index}>
              <Text variant="label" color="secondary">
                {title}
              </Text>
              <Text>{detail}</Text>
            </View>
          ))}
          {hidden > 0 && (
            <Button
              kind="link"
              label={t('conflict.more', {total: hidden})}
              onPress={() => setShown(shown + MORE_SHOWN)}
            />
          )}
        </View>
      )}
      <Problem of={action} />
      {keepApart && <Button label={t('conflict.keepApart')} {...choice(keepApart)} />}
      {replace && (
        <Button
          kind="danger"
          label={t(publishing ? 'conflict.publishOver' : 'conflict.saveOver')}
          {...choice(replace)}
        />
      )}
      <Button kind="secondary" label={t('conflict.goOn')} onPress={dismiss} />
    </Sheet>
  );
}
