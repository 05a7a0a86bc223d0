// @peculiar/x509 needs this polyfill to be loaded first.
import 'reflect-metadata';

import { type KeyObject, X509Certificate } from 'node:crypto';

import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

import { InvalidReceiptError } from '../receipt-verifier';

/** Apple's root also certifies developers. These extensions mark the App Store's own signing chain. */
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

/** Parses a base64 DER certificate. */
export const certificateSchema = z.base64().transform((text, context) => {
  try {
    return new X509Certificate(Buffer.from(text, 'base64'));
  } catch {
    context.addIssue('is not a DER certificate');
    return z.NEVER;
  }
});

const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, z.string()]) });
const payloadSchema = z.looseObject({ signedDate: z.int() });

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

/** The root in the header is ignored: only the configured one is trusted. */
function getSigningKey(jws: string, root: X509Certificate, signedDate: number): KeyObject {
  const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('x5c does not chain to the configured root certificate');
  }
  if (!hasExtension(leaf, LEAF_EXTENSION_OID) || !hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID)) {
    throw new Error('x5c lacks the extensions of an App Store signing chain');
  }
  if (![leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedDate))) {
    throw new Error(`a certificate of x5c is not valid at signedDate ${signedDate}`);
  }
  return leaf.publicKey;
}

/** Returns the payload of a JWS that the App Store signed. Throws `InvalidReceiptError` for anything else. */
export async function verifySignedData(jws: string, rootCertificate: X509Certificate): Promise<unknown> {
  try {
    const payload = payloadSchema.parse(decodeJwt(jws));
    await compactVerify(jws, getSigningKey(jws, rootCertificate, payload.signedDate), { algorithms: ['ES256'] });
    return payload;
  } catch (error) {
    throw new InvalidReceiptError(`JWS was not signed by the App Store: ${error}`);
  }
}
