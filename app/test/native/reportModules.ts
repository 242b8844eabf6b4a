import {NativeModules} from 'react-native';
import {fileSystem} from './fileSystem';

/** The native halves of the PDF and share libraries, under their real JavaScript. */
export const convert = jest.fn(async ({fileName}: {fileName: string; html: string}) => ({
  filePath: `/cache/${fileName}.pdf`,
}));
export const share = jest.fn(async (_options: object) => ({success: true, message: ''}));

Object.assign(NativeModules, {
  HtmlToPdf: {convert},
  RNShare: {open: share, isBase64File: async () => false, getConstants: () => ({})},
});

const shipped = (path: string): string =>
  require('node:fs').readFileSync(`${__dirname}/../../assets/${path}`, 'base64');

const {readFile} = fileSystem;

// Both phone projects ship `app/assets`.
Object.assign(fileSystem, {
  MainBundlePath: '/App',
  readFile: async (path: string) =>
    path.startsWith('/App/') ? shipped(path.slice('/App/'.length)) : readFile(path),
  readFileAssets: async (path: string) => shipped(path),
});
