import {personSchema, type Person} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Toggle} from '@/components/form/Toggle';
import {Problem} from '@/components/Problem';
import {useApi} from '@/data/services';
import {useRefreshReads} from '@/data/useResource';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

/** Each change's request, under `/admin/users/ID`. */
const CHANGES = {
  makeAdmin: {harsh: false, method: 'PATCH', path: '', body: {role: 'admin'}},
  makeAuditor: {harsh: false, method: 'PATCH', path: '', body: {role: 'auditor'}},
  restore: {harsh: false, method: 'POST', path: '/restore', body: {}},
  suspend: {harsh: true, method: 'POST', path: '/suspend', body: {voidAudits: false}},
  voidAudits: {harsh: true, method: 'POST', path: '/suspend', body: {voidAudits: true}},
} as const;
type Change = keyof typeof CHANGES;

function changesFor({role, suspended, auditCount}: Person): Change[] {
  const ofRole = role === 'admin' ? 'makeAuditor' : 'makeAdmin';
  if (!suspended) return [ofRole, 'suspend'];
  return auditCount > 0 ? [ofRole, 'restore', 'voidAudits'] : [ofRole, 'restore'];
}

interface SheetProps {
  person: Person;
  change: Change;
  onClose: () => void;
}

function ChangeSheet({person, change, onClose}: SheetProps): ReactElement {
  const {t} = useTranslation('people');
  const api = useApi();
  const refresh = useRefreshReads();
  const [alsoVoid, setAlsoVoid] = useState(false);
  const action = useAction(async () => {
    const {method, path, body} = CHANGES[alsoVoid ? 'voidAudits' : change];
    // After a failure too, since only the reply may have been lost.
    await api
      .request({method, path: `/admin/users/${person.id}${path}`, body, schema: personSchema})
      .finally(refresh);
    onClose();
  });

  return (
    <ConfirmSheet
      title={t(`${change}.question`, {name: person.displayName})}
      message={t(`${change}.consequence`)}
      confirm={{
        kind: CHANGES[change].harsh ? 'danger' : 'primary',
        label: t(`${change}.label`),
        busy: action.busy,
        onPress: action.run,
      }}
      onClose={onClose}
    >
      {change === 'suspend' && person.auditCount > 0 && (
        <Toggle
          label={t('suspend.alsoVoid', {count: person.auditCount})}
          detail={t('voidAudits.consequence')}
          checked={alsoVoid}
          onChange={setAlsoVoid}
        />
      )}
      <Problem of={action} />
    </ConfirmSheet>
  );
}

/** What an admin can do to another's account. Each asks first. */
export function PersonChanges({person}: {person: Person}): ReactElement {
  const {t} = useTranslation('people');
  const [asking, setAsking] = useState<Change | null>(null);
  return (
    <View className="gap-3">
      {changesFor(person).map((change, place) => (
        // Keyed by place, so that the focus has a button to return to when Suspend becomes Restore.
        <Button
          key={place}
          kind={CHANGES[change].harsh ? 'danger' : 'secondary'}
          label={t(`${change}.label`)}
          onPress={() => setAsking(change)}
        />
      ))}
      {asking && <ChangeSheet person={person} change={asking} onClose={() => setAsking(null)} />}
    </View>
  );
}
