import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';

interface Props<Item> {
  items: readonly Item[];
  first: number;
  children: (item: Item, index: number) => ReactNode;
}

const STEP = 20;

/** The first few of a long list, and the rest on request. */
export function Gradually<Item>({items, first, children}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  const [shown, setShown] = useState(first);
  const left = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(children)}
      {left > 0 && (
        <Button
          kind="secondary"
          label={t('showRest', {left})}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
