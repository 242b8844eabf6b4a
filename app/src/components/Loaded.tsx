import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '@/i18n/useErrorText';
import {useFormat} from '@/i18n/useFormat';
import {Button} from './Button';
import {Notice} from './Notice';
import {Skeleton} from './Skeleton';
import {Text} from './Text';

export interface Read<Data> {
  data: Data | undefined;
  loading: boolean;
  error: Error | null;
  fetchedAt?: number;
  refetch(): unknown;
}

/** The states of a read: loading, failed with nothing to show, an old copy with its age, or fresh. */
export function Loaded<Data>({
  read,
  children,
}: {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const format = useFormat();
  const {data, loading, error, fetchedAt} = read;

  if (data === undefined) {
    return loading ? (
      <Skeleton />
    ) : (
      <Notice kind="warning" live message={errorText(error)}>
        <Button kind="outline" label={t('retry')} onPress={() => read.refetch()} />
      </Notice>
    );
  }
  return (
    <>
      {error && fetchedAt !== undefined && (
        <Text variant="meta" color="muted">
          {t('savedCopy', {age: format.ago(Date.now() - fetchedAt)})}
        </Text>
      )}
      {children(data)}
    </>
  );
}
