import {useRef, useState} from 'react';
import {useErrorText} from '@/i18n/useErrorText';

export interface Action<Args extends unknown[]> {
  /** Ignored while an earlier call is still running. */
  run(...args: Args): void;
  busy: boolean;
  /** Why the last call failed, translated. */
  problem: string | null;
}

/** Something the user asked for, which may take a while and may fail. */
export function useAction<Args extends unknown[]>(task: (...args: Args) => unknown): Action<Args> {
  const errorText = useErrorText();
  const running = useRef(false);
  const [state, setState] = useState<{busy: boolean; error?: unknown}>({busy: false});

  const run = async (...args: Args): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setState({busy: true});
    try {
      await task(...args);
      setState({busy: false});
    } catch (error) {
      setState({busy: false, error});
    }
    running.current = false;
  };
  return {
    run: (...args) => void run(...args),
    busy: state.busy,
    problem: 'error' in state ? errorText(state.error) : null,
  };
}
