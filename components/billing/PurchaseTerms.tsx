import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { OfferSelection } from '@/hooks/billing/use-offers';
import { describeCharge, type Offer } from '@/services/billing/offers';

import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const STATUSES_WITH_TERMS: Offer['status'][] = ['available', 'insufficient', 'resumable', 'scheduled'];

interface PurchaseTermsProps {
  selection: OfferSelection;
  onOpenLegal(document: 'terms' | 'privacy'): void;
}

export function PurchaseTerms({ selection, onOpenLegal }: PurchaseTermsProps): ReactElement {
  const { selectedOffer: offer, planCheck, subscription } = selection;
  const areTermsKnown = offer?.planPeriod === null || (!planCheck.isChecking && !planCheck.error);
  return (
    <Row wrap justify="center">
      {offer?.product && areTermsKnown && STATUSES_WITH_TERMS.includes(offer.status) && (
        <Text variant="footnote" color="secondaryText" align="center">
          {describeCharge(offer, offer.product, subscription).terms}
        </Text>
      )}
      <Row gap="sm" style={styles.links}>
        <TextButton isSmall role="link" label="Terms" onPress={() => onOpenLegal('terms')} />
        <TextButton isSmall role="link" label="Privacy" onPress={() => onOpenLegal('privacy')} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ links: { paddingHorizontal: SPACING.sm } });
