import {fromByteArray} from 'base64-js';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import {PIECE_BYTES} from './files';
import {DOWNLOADS} from './leftovers';

export interface Download {
  name: string;
  type: string;
  bytes: ArrayBuffer;
}

/** Opens the share sheet, which on Android can reach only the cache folder. */
export async function offerDownload({name, type, bytes}: Download): Promise<void> {
  const folder = `${RNFS.CachesDirectoryPath}/${DOWNLOADS}`;
  // The app it is shared with may read it later, so a file stays until the next one is made.
  if (await RNFS.exists(folder)) await RNFS.unlink(folder);
  await RNFS.mkdir(folder);
  const whole = new Uint8Array(bytes);
  await RNFS.writeFile(`${folder}/${name}`, '', 'base64');
  for (let start = 0; start < whole.length; start += PIECE_BYTES) {
    const piece = fromByteArray(whole.subarray(start, start + PIECE_BYTES));
    await RNFS.appendFile(`${folder}/${name}`, piece, 'base64');
  }
  await Share.open({url: encodeURI(`file://${folder}/${name}`), type, failOnCancel: false});
}
