import {LIST_FIELDS, LOCATION_TYPES, type ListOutline} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TextField} from '@/components/form/TextField';
import {Gradually} from '@/components/Gradually';
import {ListRow} from '@/components/ListRow';
import {Sheet} from '@/modals/Sheet';
import type {Mapping} from './calls';

interface Choice<Value> {
  value: Value;
  title: string;
  detail?: string;
}

/** More than fit on a screen, and a list may have hundreds of columns. */
const SEARCHED_FROM = 12;

function ChoiceRow<Value>(props: {
  label: string;
  value: Value;
  choices: Choice<Value>[];
  onChange: (value: Value) => void;
}): ReactElement {
  const {label, value, choices, onChange} = props;
  const {t} = useTranslation('lists');
  const [typed, setTyped] = useState<string | null>(null);
  const chosen = choices.find(choice => choice.value === value);
  const found = choices.filter(({title}) =>
    title.toLowerCase().includes(typed?.trim().toLowerCase() ?? ''),
  );
  return (
    <>
      <ListRow
        title={label}
        detail={[chosen?.title, chosen?.detail].filter(Boolean).join(': ')}
        onPress={() => setTyped('')}
      />
      {typed !== null && (
        <Sheet title={label} onClose={() => setTyped(null)}>
          {choices.length > SEARCHED_FROM && (
            <TextField label={t('findColumn')} value={typed} onChangeText={setTyped} />
          )}
          <View>
            <Gradually items={found} first={20}>
              {(choice, index) => (
                <ListRow
                  key={index}
                  title={choice.title}
                  detail={choice.detail}
                  onPress={() => {
                    setTyped(null);
                    onChange(choice.value);
                  }}
                />
              )}
            </Gradually>
          </View>
        </Sheet>
      )}
    </>
  );
}

interface Props {
  headings: ListOutline['headings'];
  mapping: Mapping;
  onChange: (mapping: Mapping) => void;
}

/** Which column holds what. Each shows its first value, so that a wrong guess is seen. */
export function ColumnFields({headings, mapping, onChange}: Props): ReactElement {
  const {t} = useTranslation(['lists', 'common']);
  const columns = [
    {value: null, title: t('noColumn')},
    ...headings.map(({heading, sample}) => ({value: heading, title: heading, detail: sample})),
  ];
  const types = [
    {value: undefined, title: t('noUsualType')},
    ...LOCATION_TYPES.map(value => ({value, title: t(`common:locationType.${value}`)})),
  ];
  return (
    <View>
      {LIST_FIELDS.map(field => (
        <ChoiceRow
          key={field}
          label={t(`field.${field}`)}
          value={mapping.columns[field] ?? null}
          choices={columns}
          onChange={heading =>
            onChange({...mapping, columns: {...mapping.columns, [field]: heading}})
          }
        />
      ))}
      <ChoiceRow
        label={t('usualType')}
        value={mapping.type}
        choices={types}
        onChange={type => onChange({...mapping, type})}
      />
    </View>
  );
}
