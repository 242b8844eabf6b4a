import {useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {ChoiceSheet, type Choice} from '@/modals/ChoiceSheet';

interface Props<Value> {
  title: string;
  choices: Choice<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** Names the present choice, and opens the others. */
export function UnitChoice<Value extends string>(props: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const {title, choices, chosen} = props;
  return (
    <>
      <Button
        kind="link"
        icon="down"
        label={choices.find(({value}) => value === chosen)?.label ?? title}
        about={title}
        expanded={open}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
