import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

import { DEV_APP_URL } from '@/dev/addresses';
import {
  addPasskeyEndpoint,
  type AssertionOptions,
  createAssertionOptionsEndpoint,
  createRegistrationOptionsEndpoint,
  type RegistrationOptions,
  signInWithPasskeyEndpoint,
} from '@/domain/auth/passkeys';

import type { TestMember, TestServer } from './test-server';

type CborValue = Parameters<typeof isoCBOR.encode>[0];

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40 };

/** One ES256 passkey, in the byte formats of https://www.w3.org/TR/webauthn-3/#sctn-authenticator-data. */
export class TestAuthenticator {
  credentialId = randomBytes(16);
  origin = DEV_APP_URL;
  isUserVerified = true;
  attestationFormat = 'none';

  private readonly keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  createRegistration({ challenge, rp }: RegistrationOptions) {
    const aaguid = Buffer.alloc(16);
    const authData = Buffer.concat([
      this.buildAuthenticatorData(rp.id, FLAGS.hasCredential),
      aaguid,
      Buffer.of(0, this.credentialId.length),
      this.credentialId,
      this.encodePublicKey(),
    ]);
    const attestation = { fmt: this.attestationFormat, attStmt: new Map(), authData: new Uint8Array(authData) };
    return this.buildCredential({
      clientDataJSON: this.buildClientData('webauthn.create', challenge).toString('base64url'),
      attestationObject: Buffer.from(isoCBOR.encode(new Map(Object.entries(attestation)))).toString('base64url'),
    });
  }

  createAssertion({ challenge, rpId }: Pick<AssertionOptions, 'challenge' | 'rpId'>) {
    const authenticatorData = this.buildAuthenticatorData(rpId, 0);
    const clientData = this.buildClientData('webauthn.get', challenge);
    const signedBytes = Buffer.concat([authenticatorData, hash('sha256', clientData, 'buffer')]);
    return this.buildCredential({
      clientDataJSON: clientData.toString('base64url'),
      authenticatorData: authenticatorData.toString('base64url'),
      signature: sign('sha256', signedBytes, this.keyPair.privateKey).toString('base64url'),
    });
  }

  private buildCredential<Response>(response: Response) {
    return { id: this.credentialId.toString('base64url'), type: 'public-key' as const, response };
  }

  private buildClientData(type: string, challenge: string) {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  /** The signature count is always 0, as it is for the synced passkeys of iOS and Android. */
  private buildAuthenticatorData(rpId: string, extraFlags: number) {
    const flags = FLAGS.userPresent | (this.isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
    return Buffer.concat([hash('sha256', rpId, 'buffer'), Buffer.of(flags), Buffer.alloc(4)]);
  }

  private encodePublicKey() {
    const { x = '', y = '' } = this.keyPair.publicKey.export({ format: 'jwk' });
    const coseKey = new Map<number, CborValue>()
      .set(1, 2) // kty: EC2
      .set(3, -7) // alg: ES256
      .set(-1, 1) // crv: P-256
      .set(-2, new Uint8Array(Buffer.from(x, 'base64url')))
      .set(-3, new Uint8Array(Buffer.from(y, 'base64url')));
    return isoCBOR.encode(coseKey);
  }
}

export async function addPasskey(server: TestServer, member: TestMember, authenticator = new TestAuthenticator()) {
  const options = await server.sendRequest(createRegistrationOptionsEndpoint, {}, member);
  const body = { deviceName: 'iPhone', registration: authenticator.createRegistration(options) };
  return server.sendRequest(addPasskeyEndpoint, { body }, member);
}

export async function signInWithPasskey(server: TestServer, authenticator: TestAuthenticator) {
  const options = await server.sendRequest(createAssertionOptionsEndpoint, {});
  return server.sendRequest(signInWithPasskeyEndpoint, { body: authenticator.createAssertion(options) });
}
