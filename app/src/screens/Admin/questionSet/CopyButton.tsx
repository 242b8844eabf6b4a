import {questionSetSummarySchema} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {v4 as newId} from 'uuid';
import {Button} from '@/components/Button';
import {Problem} from '@/components/Problem';
import {useApi} from '@/data/services';
import {useAction} from '@/hooks/useAction';

interface Props {
  label: string;
  /** By default, the active one. */
  version?: number;
  /** When the list was last read. A newer list shows whether a failed copy was made after all. */
  asOf?: number;
  onCopied(id: string): void;
}

/** Makes an unpublished copy of a set. Pressed again after a lost reply, it opens the same copy. */
export function CopyButton({label, version, asOf, onCopied}: Props): ReactElement {
  const api = useApi();
  const [last, setLast] = useState<{id: string; asOf?: number} | null>(null);
  const unsettled = last?.asOf === asOf ? last : null;
  const copy = useAction(async () => {
    const id = unsettled?.id ?? newId();
    setLast({id, asOf});
    await api.request({
      method: 'POST',
      path: '/admin/question-sets',
      body: {id, version},
      schema: questionSetSummarySchema,
    });
    setLast(null);
    onCopied(id);
  });
  return (
    <>
      {unsettled && <Problem of={copy} />}
      <Button icon="plus" label={label} busy={copy.busy} onPress={copy.run} />
    </>
  );
}
