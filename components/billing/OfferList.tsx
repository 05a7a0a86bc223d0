import type { ReactElement } from 'react';

import type { OfferSelection } from '@/hooks/billing/use-offers';

import { OfferCard } from './OfferCard';
import { Banner } from '../ui/Banner';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';

export function OfferList({ selection }: { selection: OfferSelection }): ReactElement {
  const { offers, selectedOffer, selectOffer, planPeriod, selectPeriod, annualSavingPercent, refetch } = selection;
  const hasPrices = offers.some(({ product }) => product);
  return (
    <Column gap="md">
      {hasPrices ? (
        <SegmentedControl
          label="Billing period"
          value={planPeriod}
          onChange={selectPeriod}
          options={[
            { value: 'monthly', label: 'Monthly' },
            { value: 'annual', label: annualSavingPercent > 0 ? `Annual · save ${annualSavingPercent}%` : 'Annual' },
          ]}
        />
      ) : (
        <Banner
          icon="storefront-outline"
          title="The store isn’t available"
          message="You can’t buy right now. Everything you already have keeps working."
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      <Column role={hasPrices ? 'radiogroup' : 'group'} aria-label="Plans" gap="sm">
        {offers.map((offer) => (
          <OfferCard
            key={offer.id}
            offer={offer}
            isSelected={offer === selectedOffer}
            onSelect={() => selectOffer(offer.id)}
          />
        ))}
      </Column>
    </Column>
  );
}
