import type {QuestionSetSummary} from '@audit/core';
import type {TFunction} from 'i18next';

export function setTitle(
  t: TFunction<'admin'>,
  {status, version, basedOn}: QuestionSetSummary,
): string {
  return t(`set.status.${status}`, {version: version ?? basedOn});
}
