import type {Download} from './download';

/** Safari reads the address some time after the click. */
const KEPT_FOR_MS = 60_000;

export async function offerDownload({name, type, bytes}: Download): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], {type}));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_FOR_MS);
}
