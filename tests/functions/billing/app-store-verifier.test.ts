import { UnsecuredJWT } from 'jose';

import { signFakeEvent } from '@/dev/fake-store/fake-store-verifier';
import { type AppStoreSigner, createAppStoreSigner, SIGNED_DATE } from '@/tests/support/app-store-signer';
import { buildTitleEvent, TITLE_PRODUCT_ID } from '@/tests/support/store-event-builders';

let signer: AppStoreSigner;
let untrustedSigner: AppStoreSigner;

beforeAll(async () => {
  [signer, untrustedSigner] = await Promise.all([createAppStoreSigner(), createAppStoreSigner()]);
});

async function verifyReceipt(payload: Promise<string> | string, verifier = signer.createVerifier()) {
  return (await verifier.verifyReceipt({ store: 'app-store', productId: TITLE_PRODUCT_ID, payload: await payload }))
    .event;
}

async function verifyNotification(data: object, notificationSigner = signer) {
  const body = await notificationSigner.signNotification({
    signedTransactionInfo: await signer.signTransaction(),
    ...data,
  });
  return signer.createVerifier().verifyWebhook(body, new Headers());
}

function signRenewalInfo(overrides: object) {
  return signer.signPayload({
    environment: 'Production',
    autoRenewStatus: 1,
    autoRenewProductId: 'plan.explorer.annual',
    ...overrides,
  });
}

describe('a receipt', () => {
  test('gives the product, the price and the account', async () => {
    const payload = signer.signTransaction({ appAccountToken: '7D0C5A3E-6F1B-4C52-9A47-2F8E1B6D3C90' });

    expect(await verifyReceipt(payload)).toMatchObject({
      transactionId: '2000000001',
      providerRef: '2000000002',
      productId: 'title.test_title',
      price: { amount: 6.99, currency: 'USD' },
      accountToken: '7d0c5a3e-6f1b-4c52-9a47-2f8e1b6d3c90',
      status: 'paid',
    });
  });

  test('is refunded when it has a revocation date', async () => {
    expect(await verifyReceipt(signer.signTransaction({ revocationDate: SIGNED_DATE }))).toMatchObject({
      status: 'refunded',
    });
  });

  test.each([
    ['bundleId', 'com.example.other'],
    ['environment', 'Sandbox'],
    ['environment', 'Xcode'],
  ])('is rejected with %s "%s"', async (name, value) => {
    await expect(verifyReceipt(signer.signTransaction({ [name]: value }))).rejects.toThrow(name);
  });

  test('is accepted from the sandbox when test purchases are', async () => {
    const verifier = signer.createVerifier({ acceptsTestPurchases: true });

    expect(await verifyReceipt(signer.signTransaction({ environment: 'Sandbox' }), verifier)).toMatchObject({
      status: 'paid',
    });
  });

  test('is rejected when its chain ends in another root of the same name', async () => {
    await expect(verifyReceipt(untrustedSigner.signTransaction())).rejects.toThrow('does not chain');
  });

  test('is rejected when its leaf was not issued by the trusted intermediate', async () => {
    const chain = [...untrustedSigner.chain.slice(0, 1), ...signer.chain.slice(1)];

    await expect(verifyReceipt(untrustedSigner.signTransaction({}, chain))).rejects.toThrow('does not chain');
  });

  test('is rejected when it carries the trusted chain and the signature of another key', async () => {
    await expect(verifyReceipt(untrustedSigner.signTransaction({}, signer.chain))).rejects.toThrow(
      'signature verification failed',
    );
  });

  test.each([
    [{ leafOid: '1.2.3.4' }, 'lacks the extensions'],
    [{ intermediateOid: '1.2.3.4' }, 'lacks the extensions'],
    [{ isIntermediateCa: false }, 'does not chain'],
    [{ notAfter: new Date('2027-01-01') }, 'is not valid at signedDate'],
  ])('is rejected when its chain has %j', async (chainOverrides, message) => {
    const invalidSigner = await createAppStoreSigner(chainOverrides);

    await expect(verifyReceipt(invalidSigner.signTransaction(), invalidSigner.createVerifier())).rejects.toThrow(
      message,
    );
  });

  test.each([
    ['is not a JWS', 'receipt'],
    ['has no signature', new UnsecuredJWT({ signedDate: SIGNED_DATE }).encode()],
    ['comes from the fake store', signFakeEvent(buildTitleEvent(SIGNED_DATE), 'signing-key')],
  ])('is rejected when it %s', async (_description, payload) => {
    await expect(verifyReceipt(payload)).rejects.toMatchObject({ status: 400, code: 'invalid_receipt' });
  });
});

describe('a notification', () => {
  test.each([
    [{}, { nextProductId: 'plan.explorer.annual', graceEndsAt: null }],
    [{ autoRenewStatus: 0 }, { nextProductId: null }],
    [{ gracePeriodExpiresDate: 1_900_000_000_000 }, { graceEndsAt: 1_900_000_000_000 }],
  ])('with renewal info %j gives %j', async (overrides, expectedRenewal) => {
    const verification = await verifyNotification({ signedRenewalInfo: await signRenewalInfo(overrides) });

    expect(verification?.event.renewal).toMatchObject(expectedRenewal);
  });

  test('without a transaction gives no event', async () => {
    expect(await verifyNotification({ signedTransactionInfo: undefined })).toBeNull();
  });

  test.each([
    ['bundleId', 'com.example.other'],
    ['environment', 'Sandbox'],
  ])('is rejected with %s "%s"', async (name, value) => {
    await expect(verifyNotification({ [name]: value })).rejects.toThrow(name);
  });

  test('is rejected when it wraps a genuine transaction and is itself forged', async () => {
    await expect(verifyNotification({}, untrustedSigner)).rejects.toThrow('does not chain');
  });

  test('is rejected when the transaction inside it is forged', async () => {
    await expect(
      verifyNotification({ signedTransactionInfo: await untrustedSigner.signTransaction() }),
    ).rejects.toThrow('does not chain');
  });

  test('cannot be made by posting a genuine receipt to the webhook', async () => {
    const body = { signedPayload: await signer.signTransaction() };

    expect(await signer.createVerifier().verifyWebhook(body, new Headers())).toBeNull();
  });
});
