import {useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Problem} from '@/components/Problem';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

interface Props {
  label: string;
  question: string;
  consequence: string;
  onConfirm: () => unknown;
}

/** For what cannot be undone. A failure is shown in the sheet, which stays open. */
export function ConfirmedButton({label, question, consequence, onConfirm}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const action = useAction(async () => {
    await onConfirm();
    setAsking(false);
  });
  return (
    <>
      <Button kind="dangerLink" icon="trash" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={question}
          message={consequence}
          confirm={{label, busy: action.busy, onPress: action.run}}
          onClose={() => setAsking(false)}
        >
          <Problem of={action} />
        </ConfirmSheet>
      )}
    </>
  );
}
