import 'reflect-metadata';

import { X509Certificate } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

import { type AppStoreOptions, createAppStoreVerifier } from '@/functions/src/billing/app-store/app-store-verifier';

import { TITLE_PRODUCT_ID } from './store-event-builders';

export const SIGNED_DATE = Date.parse('2027-03-01T12:00:00Z');

const APP_FIELDS = { bundleId: 'app.cairnway.mobile', environment: 'Production' };
const ASN1_NULL = new Uint8Array([5, 0]);

const VALID_CHAIN = {
  leafOid: '1.2.840.113635.100.6.11.1',
  intermediateOid: '1.2.840.113635.100.6.2.1',
  isIntermediateCa: true,
  notAfter: new Date('2028-01-01'),
};

export type AppStoreSigner = Awaited<ReturnType<typeof createAppStoreSigner>>;

/** Generates a certificate chain shaped like Apple's and signs App Store payloads with it. */
export async function createAppStoreSigner(chainOverrides: Partial<typeof VALID_CHAIN> = {}) {
  const { leafOid, intermediateOid, isIntermediateCa, notAfter } = { ...VALID_CHAIN, ...chainOverrides };

  async function issueCertificate(
    subject: string,
    extensions: Extension[],
    issuer?: { subject: string; privateKey: CryptoKey },
  ) {
    const { privateKey, publicKey } = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve: 'P-256' }, true, [
      'sign',
      'verify',
    ]);
    const certificate = await X509CertificateGenerator.create({
      subject,
      issuer: issuer?.subject ?? subject,
      notBefore: new Date('2026-01-01'),
      notAfter,
      publicKey,
      signingKey: issuer?.privateKey ?? privateKey,
      signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
      extensions,
    });
    return { subject, privateKey, base64: certificate.toString('base64') };
  }

  const root = await issueCertificate('CN=Test Root', [new BasicConstraintsExtension(true)]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [new BasicConstraintsExtension(isIntermediateCa), new Extension(intermediateOid, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate('CN=Test Leaf', [new Extension(leafOid, false, ASN1_NULL)], intermediate);
  const chain = [leaf.base64, intermediate.base64, root.base64];

  function signPayload(payload: object, x5c = chain) {
    return new SignJWT({ signedDate: SIGNED_DATE, ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.privateKey);
  }

  return {
    chain,
    signPayload,

    createVerifier: (overrides: Partial<AppStoreOptions> = {}) =>
      createAppStoreVerifier({
        bundleId: APP_FIELDS.bundleId,
        rootCertificate: new X509Certificate(Buffer.from(root.base64, 'base64')),
        acceptsTestPurchases: false,
        ...overrides,
      }),

    signTransaction: (overrides: object = {}, x5c = chain) =>
      signPayload(
        {
          ...APP_FIELDS,
          transactionId: '2000000002',
          originalTransactionId: '2000000001',
          productId: TITLE_PRODUCT_ID,
          purchaseDate: SIGNED_DATE,
          price: 6990,
          currency: 'USD',
          ...overrides,
        },
        x5c,
      ),

    /** Returns the body of a webhook request. */
    signNotification: async (data: object) => ({
      signedPayload: await signPayload({ version: '2.0', data: { ...APP_FIELDS, ...data } }),
    }),
  };
}
