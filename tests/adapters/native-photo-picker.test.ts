import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativePhotoPicker } from '@/services/account/native-photo-picker';

/** As in ImageManipulatorModule.swift and ImageManipulatorModule.kt, `base64` is null unless it was requested. */
const mockSaveImage = jest.fn(async ({ base64 }) => ({
  uri: 'file:///cache/small.jpg',
  base64: base64 ? '/9j/' : null,
}));
const mockResizeImage = jest.fn(() => ({ renderAsync: async () => ({ saveAsync: mockSaveImage }) }));

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize: mockResizeImage }) },
}));

beforeEach(() => {
  const assets = [{ uri: 'file:///cache/photo.heic', width: 3024, height: 3024 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
});

test('returns the URI and the bytes of the converted photo', async () => {
  expect(await nativePhotoPicker.pickPhoto()).toEqual({
    uri: 'file:///cache/small.jpg',
    content: Uint8Array.of(0xff, 0xd8, 0xff),
  });
});

test('converts the photo to a JPEG that is 512 pixels wide', async () => {
  await nativePhotoPicker.pickPhoto();

  expect(mockResizeImage).toHaveBeenLastCalledWith({ width: 512 });
  expect(mockSaveImage).toHaveBeenLastCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('returns null when the member cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhoto()).toBeNull();
});
