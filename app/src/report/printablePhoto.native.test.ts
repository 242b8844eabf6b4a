import {Image} from 'react-native-compressor';
import {printablePhoto} from './printablePhoto';

test('a photo is shrunk for print in memory, and no file is left behind', async () => {
  jest.mocked(Image.compress).mockResolvedValue('c21hbGw=');
  const file = {uri: 'file:///documents/a.jpg', name: 'photo.jpg', type: 'image/jpeg'};
  expect(await printablePhoto(file)).toBe('c21hbGw=');
  expect(Image.compress).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({maxWidth: 480, maxHeight: 480, returnableOutputType: 'base64'}),
  );
});
