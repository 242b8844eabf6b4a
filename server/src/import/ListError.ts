import {LIST_FAULTS, type ListFault} from '@audit/core';

/** The file as a whole cannot be read as a list. */
export class ListError extends Error {
  constructor(
    readonly fault: ListFault,
    readonly particular = '',
  ) {
    super(`${LIST_FAULTS[fault]} ${particular}`.trim());
  }
}
