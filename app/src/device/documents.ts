import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types as knownTypes,
} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {PIECE_BYTES} from './files';
import {sweepLeftovers} from './leftovers';
import type {PickDocument} from './types';

async function readWhole(uri: string, path: string, size: number): Promise<Uint8Array> {
  // On iOS, `RNFS.read` declares its numbers as pointers, which React Native refuses to pass.
  const blob = Platform.OS === 'ios' ? await (await fetch(uri)).blob() : undefined;
  const bytes = new Uint8Array(size);
  for (let start = 0; start < size; start += PIECE_BYTES) {
    const end = Math.min(size, start + PIECE_BYTES);
    const piece = blob
      ? new Uint8Array(await new Response(blob.slice(start, end)).arrayBuffer())
      : toByteArray(await RNFS.read(path, end - start, start, 'base64'));
    bytes.set(piece, start);
  }
  return bytes;
}

export const pickDocument: PickDocument = async ({types}) => {
  await sweepLeftovers();
  const picked = await pick({type: types.flatMap(type => knownTypes[type])}).catch(
    (error: unknown) => {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    },
  );
  if (!picked) return null;

  // Android's address may be a stream of unknown length, so the file is read from a copy.
  const [{uri, name, type}] = picked;
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked-document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURI(copy.localUri).replace(/^file:\/*/, '/');
  const {size} = await RNFS.stat(path);
  const shown = name ?? 'file';
  return {
    name: shown,
    size,
    upload: {uri: copy.localUri, name: shown, type: type ?? 'application/octet-stream', size},
    bytes: () => readWhole(copy.localUri, path, size),
  };
};
