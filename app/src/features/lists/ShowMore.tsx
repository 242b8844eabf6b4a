import {useState, type ReactElement} from 'react';
import {Button, type ButtonProps} from '@/components/Button';
import {Notice} from '@/components/Notice';
import type {Pages} from '@/data/usePages';
import {useErrorText} from '@/i18n/useErrorText';

interface Shown {
  count: number;
  /** Null when everything is shown. */
  more: (() => void) | null;
  busy: boolean;
  error: Error | null;
}

/** How much of a paged list to draw. The next page is fetched only when the rows at hand run out. */
export function useShown(pages: Pages<unknown[]>, first: number, step: number): Shown {
  const [count, setCount] = useState(first);
  const held = pages.data?.length ?? 0;
  const wanting = count > held && !!pages.loadMore;
  const more = (): void => {
    const wanted = Math.min(count, held) + step;
    setCount(wanted);
    if (wanted > held) pages.loadMore?.();
  };
  return {
    count,
    more: held > count || pages.loadMore ? more : null,
    busy: wanting && pages.loadingMore,
    error: wanting && !pages.loadingMore ? pages.error : null,
  };
}

export function ShowMore({
  shown: {more, busy, error},
  ...button
}: {shown: Shown} & Omit<ButtonProps, 'onPress' | 'busy'>): ReactElement {
  const errorText = useErrorText();
  return (
    <>
      {error && <Notice kind="warning" live message={errorText(error)} />}
      {more && <Button {...button} busy={busy} onPress={more} />}
    </>
  );
}
