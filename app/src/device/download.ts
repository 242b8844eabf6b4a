import RNFS from 'react-native-fs';
import Share from 'react-native-share';

export interface Download {
  name: string;
  type: string;
  bytes: ArrayBuffer;
}

/** A multiple of 3, so that the pieces of base64 join up, and few enough to pass as arguments. */
const CHUNK_BYTES = 3 * 4096;

function toBase64(bytes: Uint8Array): string {
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES)
    pieces.push(btoa(String.fromCharCode(...bytes.subarray(start, start + CHUNK_BYTES))));
  return pieces.join('');
}

/** Opens the share sheet, which on Android can reach only the cache folder. */
export async function offerDownload({name, type, bytes}: Download): Promise<void> {
  const folder = `${RNFS.CachesDirectoryPath}/downloads`;
  // The app it is shared with may read it later, so a file stays until the next one is made.
  if (await RNFS.exists(folder)) await RNFS.unlink(folder);
  await RNFS.mkdir(folder);
  await RNFS.writeFile(`${folder}/${name}`, toBase64(new Uint8Array(bytes)), 'base64');
  await Share.open({url: encodeURI(`file://${folder}/${name}`), type, failOnCancel: false});
}
