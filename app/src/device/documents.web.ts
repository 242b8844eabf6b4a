import {chooseFiles} from './chooseFiles';
import type {PickDocument} from './types';

export const pickDocument: PickDocument = async ({types}) => {
  const [file] = await chooseFiles({accept: types.map(type => `.${type}`).join()});
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    upload: file,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
};
