import {useEffect, useState} from 'react';
import {useApi} from '@/data/services';
import {useRefreshReads} from '@/data/useResource';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {Item, Kind} from '../kinds';
import {Saver, type Conflict} from './Saver';

export interface Choices {
  conflict: Conflict;
  /** Whether the admin was publishing, or only saving. */
  publishing: boolean;
  /** Goes ahead in place of the other change. Absent where there is nothing to replace. */
  replace?: () => Promise<void>;
  /** Saves the typed work as a new item. Absent where it is saved already. */
  keepApart?: () => Promise<void>;
  dismiss(): void;
}

export interface Editing {
  /** Each of these goes back to the list once the server has agreed, or else sets `choices`. */
  save(input: object): Promise<void>;
  publish(input: object): Promise<void>;
  remove(): Promise<void>;
  choices: Choices | null;
  /** The server has the change, so nothing is lost by leaving. */
  done: boolean;
}

export function useEditing(kind: Kind, opened: Item | undefined): Editing {
  const api = useApi();
  const refresh = useRefreshReads();
  const navigation = useAppNavigation();
  const [saver] = useState(() => new Saver(api, kind, opened));
  const [choices, setChoices] = useState<Choices | null>(null);
  const [done, setDone] = useState(false);
  // After a render, so that the guard against leaving has been lifted.
  useEffect(() => {
    if (done) navigation.popTo('AdminList', {kind});
  }, [done, navigation, kind]);

  function finish(): void {
    void refresh();
    setChoices(null);
    setDone(true);
  }

  function choicesFor(conflict: Conflict, input: object, publishing: boolean): Choices {
    const choices = {conflict, publishing, dismiss: () => setChoices(null)};
    if (conflict.reason === 'superseded')
      return {...choices, replace: () => send(input, true, conflict.after.version)};
    // Pressed again after a lost reply, it must go to the same new item.
    let apart = false;
    const keepApart = (): Promise<void> => {
      if (!apart) saver.branch();
      apart = true;
      return send(input, false);
    };
    if (conflict.reason !== 'changed') return {...choices, keepApart};
    const replace = (): Promise<void> => {
      saver.overrule(conflict.after);
      return send(input, publishing);
    };
    return {...choices, keepApart, replace};
  }

  async function send(input: object, publishing: boolean, replaces?: number): Promise<void> {
    const conflict = await (publishing ? saver.publish(input, replaces) : saver.save(input));
    if (conflict) setChoices(choicesFor(conflict, input, publishing));
    else finish();
  }

  return {
    choices,
    done,
    save: input => send(input, false),
    publish: input => send(input, true),
    remove: () => saver.remove().then(finish),
  };
}
