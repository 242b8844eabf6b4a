import type {Category, QuestionSet} from '@audit/core';
import {secondEdition} from '@audit/core/second-edition';
import {onTestFinished} from 'vitest';
import type {DraftEditor} from '../../src/sync/drafts/DraftEditor';
import type {QueuedAudit} from '../../src/sync/kinds/audit/record';
import {standInServices} from './standInServices';

export const SECOND: QuestionSet = {...secondEdition, version: 2, active: true};

export function categoryOf(key: string, set = SECOND): Category {
  return set.categories.find(category => category.key === key) as Category;
}

/** An empty draft of these categories, on a device with no signal. */
export async function openSurvey(categoryKeys: string[], set = SECOND) {
  const services = standInServices(set);
  const engines = [services.engine];
  onTestFinished(() => engines.forEach(engine => engine.close()));
  await services.engine.signIn({email: services.api.user.email, password: 'any'});
  services.setMode('offline');
  const {account} = services.engine.session as NonNullable<typeof services.engine.session>;
  const location = account.createLocation({
    name: 'Clinic',
    type: 'hospital',
    address: '',
    lat: 0,
    lng: 0,
  });
  const id = await account.drafts.start(location, set, categoryKeys);
  return {
    ...services,
    account,
    location,
    editor: (await account.drafts.open(id)) as DraftEditor,
    /** The same draft in another tab, or after a restart. */
    async reopen() {
      const other = standInServices(set, services.device);
      other.setMode('offline');
      engines.push(other.engine);
      return (await other.engine.session?.account.drafts.open(id)) as DraftEditor;
    },
    async submit(draftId = id) {
      await account.drafts.submit(draftId, {name: 'Asha', phone: null});
      return account.store.audits.peek(draftId) as QueuedAudit;
    },
  };
}
