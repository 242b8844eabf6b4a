import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {NodeCompiler} from '@myriaddreamin/typst-ts-node-compiler';
import {TEMPLATE} from './template';

const FONTS = [
  'noto-sans/400Regular/NotoSans_400Regular.ttf',
  'noto-sans/700Bold/NotoSans_700Bold.ttf',
  'noto-sans-malayalam/400Regular/NotoSansMalayalam_400Regular.ttf',
  'noto-sans-malayalam/700Bold/NotoSansMalayalam_700Bold.ttf',
  'noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
];

const {resolve} = createRequire(import.meta.url);
const fontBlobs = FONTS.map(font => readFileSync(resolve(`@expo-google-fonts/${font}`)));

const compiler = NodeCompiler.create({fontArgs: [{fontBlobs}]});

process.once('message', report => {
  // The data goes in as an input, never as source, so markup in a name stays text.
  const pdf = compiler.pdf({mainFileContent: TEMPLATE, inputs: {report: JSON.stringify(report)}});
  process.send?.(pdf);
});
