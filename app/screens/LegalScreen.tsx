import type { ReactElement } from 'react';

import { LegalDocument } from '@/components/account/LegalDocument';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import privacyPolicy from '@/legal/privacy-policy.json';
import termsOfUse from '@/legal/terms-of-use.json';

import type { StackScreenProps } from '../navigation/routes';

const DOCUMENT_OPTIONS = [
  { value: 'privacy', label: 'Privacy' },
  { value: 'terms', label: 'Terms' },
] as const;

export function LegalScreen({ navigation, route }: StackScreenProps<'Legal'>): ReactElement {
  const { document } = route.params;
  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack}>
        <SegmentedControl
          label="Document"
          options={DOCUMENT_OPTIONS}
          value={document}
          onChange={(value) => navigation.setParams({ document: value })}
        />
      </ScreenHeader>
      <ScrollContent key={document} gap="xxl">
        <LegalDocument {...(document === 'terms' ? termsOfUse : privacyPolicy)} />
      </ScrollContent>
    </Screen>
  );
}
