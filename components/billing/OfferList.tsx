import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { OfferSelection } from '@/hooks/billing/use-offers';
import type { Offer } from '@/services/billing/offers';

import { OfferCard } from './OfferCard';
import { PlanTable } from './PlanTable';
import { Banner } from '../ui/Banner';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';

/** The window's width, divided by the font scale, below which four columns do not fit. */
const MIN_TABLE_WINDOW_WIDTH = 320;

interface OfferListProps {
  selection: OfferSelection;
  /** Puts the one-off purchase above the plans. */
  isTitleFirst: boolean;
}

export function OfferList({ selection, isTitleFirst }: OfferListProps): ReactElement {
  const { offers, selectedOffer, selectOffer, planPeriod, selectPeriod, annualSavingPercent, refetch } = selection;
  const hasPrices = offers.some(({ product }) => product);
  const { width, fontScale } = useWindowDimensions();
  const planOffers = offers.filter(({ id }) => id !== 'title');
  const titleOffer = offers.find(({ id }) => id === 'title');

  function renderCard(offer: Offer): ReactElement {
    const isSelected = offer === selectedOffer;
    return <OfferCard key={offer.id} offer={offer} isSelected={isSelected} onSelect={() => selectOffer(offer.id)} />;
  }

  return (
    <Column gap="md">
      {titleOffer && isTitleFirst && renderCard(titleOffer)}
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
        {width / fontScale >= MIN_TABLE_WINDOW_WIDTH ? (
          <PlanTable offers={planOffers} selectedOffer={selectedOffer} onSelect={({ id }) => selectOffer(id)} />
        ) : (
          planOffers.map(renderCard)
        )}
      </Column>
      {titleOffer && !isTitleFirst && renderCard(titleOffer)}
    </Column>
  );
}
