import type {User} from '@audit/core';
import {useServices} from '@/data/services';
import {records} from '@/device/records';
import {chooseLanguage} from '@/i18n/chooseLanguage';

/** A choice made while signed out, which belongs to whoever signs in next. */
const UNCLAIMED_KEY = 'language-unclaimed';

interface AccountLanguage {
  /** Takes a deliberate choice to the account, now or at the next sign-in. */
  report(tag: string): void;
  /** After a sign-in or sign-up: this device's newer choice, or else the account's language. */
  settle(user: User): Promise<void>;
}

export function useAccountLanguage(): AccountLanguage {
  const {engine} = useServices();
  return {
    report(tag) {
      if (engine.session) return engine.session.account.chooseLanguage(tag);
      try {
        records.set(UNCLAIMED_KEY, tag);
      } catch {
        // With storage full, the account keeps its language.
      }
    },
    async settle(user) {
      const account = engine.session?.account;
      const unclaimed = records.get(UNCLAIMED_KEY);
      const known = account?.unsentLanguage() ?? user.language;
      if (unclaimed && unclaimed !== known) account?.chooseLanguage(unclaimed);
      records.remove(UNCLAIMED_KEY);
      await chooseLanguage(unclaimed ?? known);
    },
  };
}
