import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { CodeStep } from '@/components/auth/CodeStep';
import { PasswordResetStep } from '@/components/auth/PasswordResetStep';
import { PasswordStep } from '@/components/auth/PasswordStep';
import type { SignInStep } from '@/components/auth/sign-in-step';
import { SignUpStep } from '@/components/auth/SignUpStep';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices } from '@/contexts/ServicesContext';
import { useAndroidBack } from '@/hooks/device/use-android-back';

import type { StackScreenProps } from '../navigation/routes';

export function SignInScreen({ navigation, route }: StackScreenProps<'SignIn'>): ReactElement {
  const { isContinuation, isPurchase = false } = route.params ?? {};
  const firstStepName = isPurchase ? 'signUp' : 'password';
  const isSignedIn = useServices().uid !== null;
  const [step, setStep] = useState<SignInStep>({ name: firstStepName, email: '' });
  const stepProps = { email: step.email, onStepChange: setStep };

  useAndroidBack(useIsFocused() && step.name !== firstStepName, () => setStep({ ...step, name: firstStepName }));

  useEffect(() => {
    if (!isSignedIn) return;
    if (isContinuation) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Home' });
  }, [isSignedIn, isContinuation, navigation]);

  return (
    <Screen isForm>
      <ScreenHeader backButton="close" onBack={navigation.goBack} />
      <ScrollContent key={step.name}>
        {step.name === 'password' && <PasswordStep {...stepProps} />}
        {step.name === 'code' && <CodeStep {...stepProps} />}
        {step.name === 'passwordReset' && <PasswordResetStep {...stepProps} />}
        {step.name === 'signUp' && (
          <SignUpStep
            {...stepProps}
            isPurchase={isPurchase}
            onOpenLegal={(document) => navigation.navigate('Legal', { document })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
