import {Image} from 'react-native-compressor';
import {launchCamera, launchImageLibrary, type Asset} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {disk, fileSystem} from '../../test/native/fileSystem';
import {pickPhotos} from './photos';

const PIXELS = '\xff\xda\x00\x02pixels\xff\xd9';
const TAGGED = btoa(`\xff\xd8\xff\xe1\x00\x0bExif\x00\x00GPS${PIXELS}`);
const ASSET = {uri: 'file:///tmp/picked.jpg', width: 4000, height: 3000};

async function pickFromGallery(assets: Asset[], limit = 5) {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({assets});
  const pick = await pickPhotos('gallery', limit);
  return pick.outcome === 'picked' ? pick.photos : [];
}

async function saveOne(asset: Asset): Promise<void> {
  const [photo] = await pickFromGallery([asset]);
  await photo?.saveTo('photos/a.jpg');
}

beforeEach(() => {
  jest.clearAllMocks();
  disk.wipe();
  disk.contents.set('/tmp/picked.jpg', 'original');
  jest.mocked(Image.compress).mockResolvedValue(TAGGED);
});

test("a photo is stored without the metadata that the compressor copies, and the picker's copy goes", async () => {
  await saveOne(ASSET);
  expect([...disk.contents]).toEqual([['/Documents/photos/a.jpg', btoa(`\xff\xd8${PIXELS}`)]]);
  expect(Image.compress).toHaveBeenCalledWith(
    ASSET.uri,
    expect.objectContaining({maxWidth: 1600, maxHeight: 1600, returnableOutputType: 'base64'}),
  );
});

test('the gallery asks for no permission, and shows an exceeded limit by one extra photo', async () => {
  expect(await pickFromGallery(Array(9).fill(ASSET), 2)).toHaveLength(3);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)('a camera permission that is %s never opens the camera', async (status, outcome) => {
  jest.mocked(request).mockResolvedValueOnce(status);
  expect(await pickPhotos('camera', 5)).toEqual({outcome});
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{errorCode: 'others'}, 'unavailable'],
] as const)("the camera's reply %j reads as %s", async (reply, outcome) => {
  jest.mocked(launchCamera).mockResolvedValueOnce(reply);
  expect(await pickPhotos('camera', 5)).toEqual({outcome});
});

test('a file that the picker could not decode never reaches the compressor', async () => {
  await expect(saveOne({...ASSET, width: 0})).rejects.toMatchObject({reason: 'unreadable'});
  expect(Image.compress).not.toHaveBeenCalled();
});

test('a failed or empty compression is an unreadable photo', async () => {
  jest.mocked(Image.compress).mockRejectedValueOnce(new Error('null')).mockResolvedValueOnce('');
  await expect(saveOne(ASSET)).rejects.toMatchObject({reason: 'unreadable'});
  await expect(saveOne(ASSET)).rejects.toMatchObject({reason: 'unreadable'});
});

test('a full disk is a storage error, and the original stays for another try', async () => {
  jest.spyOn(fileSystem, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(saveOne(ASSET)).rejects.toMatchObject({reason: 'storage'});
  expect([...disk.contents.keys()]).toEqual(['/tmp/picked.jpg']);
});

test('photos saved together are decoded one at a time', async () => {
  const decoding = {now: 0, most: 0};
  jest.mocked(Image.compress).mockImplementation(async () => {
    decoding.most = Math.max(decoding.most, ++decoding.now);
    await Promise.resolve();
    decoding.now--;
    return TAGGED;
  });
  const photos = await pickFromGallery([ASSET, ASSET, ASSET]);
  await Promise.all(photos.map((photo, index) => photo.saveTo(`photos/${index}.jpg`)));
  expect([decoding.most, disk.contents.size]).toEqual([1, 3]);
});

test("no copy that Android's picker made of an original outlasts its photo", async () => {
  const copy = (name: string) => `/My Caches/rn_image_picker_lib_temp_${name}.jpg`;
  disk.wipe();
  await fileSystem.mkdir('/My Caches');
  await fileSystem.writeFile(copy('awaits-room'), 'original');
  jest.mocked(launchImageLibrary).mockImplementationOnce(async () => {
    for (const name of ['reported', 'second']) await fileSystem.writeFile(copy(name), 'original');
    return {assets: [{...ASSET, uri: encodeURI(`file://${copy('reported')}`)}]};
  });
  const pick = await pickPhotos('gallery', 5);
  expect([...disk.contents.keys()]).toEqual([copy('awaits-room'), copy('reported')]);
  if (pick.outcome === 'picked') await pick.photos[0].saveTo('photos/a.jpg');
  expect([...disk.contents.keys()]).toEqual([copy('awaits-room'), '/Documents/photos/a.jpg']);
});
