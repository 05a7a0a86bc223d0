export interface SignInStep {
  name: 'password' | 'signUp' | 'passwordReset' | 'code';
  /** The address typed so far, which carries over from step to step. */
  email: string;
}

export interface SignInStepProps {
  email: string;
  onStepChange(step: SignInStep): void;
}
