import {ROW_FAULTS, type ImportResult, type RowFault} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Disclosure} from '@/components/Disclosure';
import {Gradually} from '@/components/Gradually';
import {Text} from '@/components/Text';

type Line = Pick<ImportResult['problems'][number], 'row' | 'name'> &
  Partial<ImportResult['problems'][number]>;

function Group({title, lines}: {title: string; lines: Line[]}): ReactElement | null {
  const {t} = useTranslation('lists');
  if (lines.length === 0) return null;
  const whyOf = ({code = '', value, message}: Line): string | undefined =>
    Object.hasOwn(ROW_FAULTS, code)
      ? `${t(`rowFault.${code as RowFault}`)}${value ? ` (${value})` : ''}`
      : message;
  return (
    <Disclosure title={title}>
      <Gradually items={lines} first={20}>
        {line => (
          <View key={line.row} accessible>
            <Text variant="label">
              {[t('row', {row: line.row}), line.name].filter(Boolean).join(' · ')}
            </Text>
            {!!line.message && <Text variant="hint">{whyOf(line)}</Text>}
          </View>
        )}
      </Gradually>
    </Disclosure>
  );
}

export function RowGroups({result: {problems, rows = []}}: {result: ImportResult}): ReactElement {
  const {t} = useTranslation('lists');
  const [fresh, known] = [rows.filter(({isNew}) => isNew), rows.filter(({isNew}) => !isNew)];
  return (
    <View>
      <Group title={t('group.faulty', {total: problems.length})} lines={problems} />
      <Group title={t('group.new', {total: fresh.length})} lines={fresh} />
      <Group title={t('group.existing', {total: known.length})} lines={known} />
    </View>
  );
}
