import type { EpubArchive } from './archive';
import { EpubError } from './epub-error';
import type { PackageDocument } from './package-document';
import { findElements, getAttributeTokens, getElementText, readXml } from './xml';

export const ENCRYPTION_PATH = 'META-INF/encryption.xml';
const APPLE_OPTIONS_PATH = 'META-INF/com.apple.ibooks.display-options.xml';

/** Font obfuscation is declared as encryption, but it needs no key and the Reader reverses it. */
const FONT_OBFUSCATION_ALGORITHMS = ['http://www.idpf.org/2008/embedding', 'http://ns.adobe.com/pdf/enc#RC'];

export async function assertNoDrm(archive: EpubArchive): Promise<void> {
  if (!archive.hasFile(ENCRYPTION_PATH)) return;
  for (const encryptedData of findElements(await readXml(archive, ENCRYPTION_PATH), 'EncryptedData')) {
    const algorithm = findElements(encryptedData, 'EncryptionMethod')[0]?.getAttribute('Algorithm') ?? '';
    if (FONT_OBFUSCATION_ALGORITHMS.includes(algorithm)) continue;
    const path = findElements(encryptedData, 'CipherReference')[0]?.getAttribute('URI');
    throw new EpubError(`"${path}" is encrypted with DRM; publish a copy without DRM`);
  }
}

async function hasAppleFixedLayout(archive: EpubArchive): Promise<boolean> {
  if (!archive.hasFile(APPLE_OPTIONS_PATH)) return false;
  return findElements(await readXml(archive, APPLE_OPTIONS_PATH), 'option').some(
    (option) => option.getAttribute('name') === 'fixed-layout' && getElementText(option) === 'true',
  );
}

export async function assertReflowable(archive: EpubArchive, { path, root }: PackageDocument): Promise<void> {
  const isBookFixed = findElements(root, 'meta').some(
    (meta) => meta.getAttribute('property') === 'rendition:layout' && getElementText(meta) === 'pre-paginated',
  );
  const isEveryPageFixed = findElements(root, 'itemref').every((reference) =>
    getAttributeTokens(reference, 'properties').includes('rendition:layout-pre-paginated'),
  );
  if (isBookFixed || isEveryPageFixed || (await hasAppleFixedLayout(archive))) {
    throw new EpubError(`"${path}" describes a fixed layout; publish a reflowable edition`);
  }
}
