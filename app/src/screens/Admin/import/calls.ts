import {
  importResultSchema,
  LIST_FAULTS,
  listOutlineSchema,
  problemsSchema,
  type ImportResult,
  type ListColumns,
  type ListFault,
  type ListOutline,
  type LocationType,
} from '@audit/core';
import {isRefusal, type Call} from '@/api';
import type {UploadPart} from '@/device/types';

const TIMEOUT_MS = 300_000;

export interface Mapping {
  columns: ListColumns;
  /** For rows that name none. */
  type?: LocationType;
}

function formOf(fields: Record<string, string>, file: UploadPart): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  // A phone's FormData takes a file's address where a browser's takes a Blob.
  form.append('file', file as Blob);
  return form;
}

export function postOutline(file: UploadPart): Call<ListOutline> {
  const path = '/admin/locations/import/columns';
  return {
    method: 'POST',
    path,
    body: formOf({}, file),
    schema: listOutlineSchema,
    timeoutMs: TIMEOUT_MS,
  };
}

export function postImport(
  file: UploadPart,
  {columns, type}: Mapping,
  dryRun: boolean,
): Call<ImportResult> {
  const body = formOf(
    {columns: JSON.stringify(columns), type: type ?? '', dryRun: String(dryRun)},
    file,
  );
  return {
    method: 'POST',
    path: '/admin/locations/import',
    body,
    schema: importResultSchema,
    timeoutMs: TIMEOUT_MS,
  };
}

/** Why the server could not read the file as a list, if that is what went wrong. */
export function listFaultOf(error: unknown): {fault: ListFault; particular: string} | undefined {
  const [problem] = (isRefusal(error) && problemsSchema.safeParse(error.details).data) || [];
  if (!problem || !Object.hasOwn(LIST_FAULTS, problem.path)) return undefined;
  return {fault: problem.path as ListFault, particular: problem.message};
}
