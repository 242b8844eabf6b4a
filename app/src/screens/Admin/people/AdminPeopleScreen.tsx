import {LIMITS, personSchema} from '@audit/core';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '@/components/form/TextField';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {usePages} from '@/data/usePages';
import {useRefreshReads} from '@/data/useResource';
import type {ScreenProps} from '@/navigation/routes';
import {PAGE, PagedRows} from './PagedRows';
import {PersonBadges, spokenBadges} from './PersonBadges';

const TYPING_PAUSE_MS = 250;

export function AdminPeopleScreen({navigation}: ScreenProps<'AdminPeople'>): ReactElement {
  const {t} = useTranslation('people');
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const people = usePages({
    path: '/admin/users',
    query: {...PAGE, q: search},
    item: personSchema,
    stored: false,
  });

  return (
    <Screen title={t('people.title')} onRefresh={useRefreshReads()}>
      <TextField
        label={t('people.search')}
        value={typed}
        onChangeText={setTyped}
        maxLength={LIMITS.email}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PagedRows pages={people} empty={t('people.none')}>
        {person => (
          <ListRow
            title={person.displayName}
            detail={`${person.email} · ${t('auditCount', {count: person.auditCount})}`}
            spoken={spokenBadges(t, person)}
            onPress={() => navigation.navigate('AdminPerson', {userId: person.id})}
          >
            <PersonBadges person={person} />
          </ListRow>
        )}
      </PagedRows>
    </Screen>
  );
}
