import type { Assertion, AssertionOptions, Registration, RegistrationOptions } from '@/domain/auth/passkeys';

export type PasskeyFailureReason = 'cancelled' | 'alreadyRegistered' | 'noCredential' | 'unsupported';

/** An expected failure of the system's passkey prompt. */
export class PasskeyError extends Error {
  override readonly name = 'PasskeyError';
  readonly reason: PasskeyFailureReason;

  constructor(reason: PasskeyFailureReason, options?: ErrorOptions) {
    super(`passkey prompt failed with reason "${reason}"`, options);
    this.reason = reason;
  }
}

/** The system's passkey prompts. */
export interface PasskeyClient {
  /** The kind of device, as shown in the list of passkeys. */
  deviceName: string;
  createRegistration(options: RegistrationOptions): Promise<Registration>;
  createAssertion(options: AssertionOptions): Promise<Assertion>;
}
