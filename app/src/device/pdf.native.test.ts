import {Platform} from 'react-native';
import {convert, share} from '../../test/native/reportModules';
import {sharePdf} from './pdf';
import type {PdfJob} from './reportFonts';

const job: PdfJob = {name: 'Town clinic', html: fonts => JSON.stringify(fonts)};

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([
  ['ios', {urls: ['file:///cache/Town-clinic-audit.pdf']}],
  ['android', {url: 'file:///cache/Town-clinic-audit.pdf'}],
] as const)('on %s an A4 PDF with the shipped fonts goes to the share sheet', async (os, file) => {
  jest.replaceProperty(Platform, 'OS', os);
  await sharePdf(job);

  const [options] = convert.mock.calls[0];
  expect(options).toMatchObject({width: 595, height: 842, bgColor: '#FFFFFF'});
  expect(options).not.toHaveProperty('directory');
  expect(options).not.toHaveProperty('shouldPrintBackgrounds');
  expect(options.html.match(/data:font\/ttf;base64,AAEAAA/g)).toHaveLength(4);
  expect(share).toHaveBeenCalledWith(expect.objectContaining({...file, type: 'application/pdf'}));
});

test.each([
  ['../A/B: "ward" #2?', 'A-B-ward-2-audit'],
  ['🏥', '-audit'],
  ['ക'.repeat(200), `${'ക'.repeat(50)}-audit`],
])('the name %s makes a safe file name', async (name, fileName) => {
  await sharePdf({...job, name});
  expect(convert.mock.calls[0][0].fileName).toBe(fileName);
});

test('closing the share sheet is not a failure', async () => {
  share.mockResolvedValueOnce({success: false, message: ''});
  await expect(sharePdf(job)).resolves.toBeUndefined();
});

test('a second report waits for the first, and is made even if that fails', async () => {
  let fail = (_error: Error) => {};
  convert.mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
  const [first, second] = [sharePdf(job), sharePdf(job)];
  await new Promise(resolve => setTimeout(resolve));
  expect(convert).toHaveBeenCalledTimes(1);

  fail(new Error('Timed out'));
  await expect(first).rejects.toThrow('Timed out');
  await second;
  expect(share).toHaveBeenCalledTimes(1);
});

test('a report that never finishes fails in time, and the next one is made', async () => {
  jest.useFakeTimers();
  convert.mockReturnValueOnce(new Promise(() => {}));
  const first = expect(sharePdf(job)).rejects.toThrow('not finished');
  const second = sharePdf(job);
  await jest.advanceTimersByTimeAsync(45_000);
  await Promise.all([first, second]);
  expect(share).toHaveBeenCalledTimes(1);
  jest.useRealTimers();
});
