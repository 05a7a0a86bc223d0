import type { PhotoPicker } from '@/services/account/photo-picker';
import type { PasskeyClient } from '@/services/auth/passkey-client';

/** The member accepts every prompt. */
export function createFakeAccountAdapters(): { passkeyClient: PasskeyClient; photoPicker: PhotoPicker } {
  const descriptor = { id: 'credential-1', type: 'public-key' } as const;
  return {
    passkeyClient: {
      deviceName: 'iPhone',
      createRegistration: async () => ({ ...descriptor, response: { clientDataJSON: '', attestationObject: '' } }),
      createAssertion: async () => ({
        ...descriptor,
        response: { clientDataJSON: '', authenticatorData: '', signature: '' },
      }),
    },
    photoPicker: { pickPhoto: async () => ({ uri: 'file:///cache/photo.jpg', content: Uint8Array.of(1, 2, 3) }) },
  };
}
