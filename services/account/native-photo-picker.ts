import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { z } from 'zod';

import { AVATAR_SIZE_PX } from '@/domain/account/account-endpoints';

import type { PhotoPicker } from './photo-picker';

const JPEG_QUALITY = 0.9;

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    // The system picker hands over only the chosen photo, so it needs no library permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] });
    if (!assets?.[0]) return null;

    const image = await ImageManipulator.manipulate(assets[0].uri).resize({ width: AVATAR_SIZE_PX }).renderAsync();
    const { uri, base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
    return { uri, content: z.util.base64ToUint8Array(z.string().parse(base64)) };
  },
};
