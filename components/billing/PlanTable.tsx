import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { formatPrice } from '@/domain/billing/products';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { describeOffer, formatShortCharge, type Offer, OFFER_STATUS_LABELS } from '@/services/billing/offers';
import type { PlanFeature } from '@/services/billing/plan-comparison';

import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Holds a label of two lines. The columns are laid out separately, so all rows need the same fixed height. */
const ROW_HEIGHT = 44;
const LABEL_COLUMN_FLEX = 1.25;

interface PlanTableProps {
  offers: readonly Offer[];
  selectedOffer: Offer | undefined;
  onSelect(offer: Offer): void;
}

function FeatureValue({ value }: Pick<PlanFeature, 'value'>): ReactElement {
  if (value === true) return <Icon name="checkmark" color="accent" />;
  if (value === false) return <Icon name="remove" size="sm" color="secondaryText" />;
  return <Text variant="captionStrong">{value}</Text>;
}

function PlanHeader({ offer, isSelected }: { offer: Offer; isSelected: boolean }): ReactElement {
  const { name, product, planPeriod, status } = offer;
  const isNarrowWindow = useIsNarrowWindow();
  const statusLabel = OFFER_STATUS_LABELS[status];
  return (
    <Column align="center" style={useStyles().header}>
      <Text variant={isNarrowWindow ? 'footnoteStrong' : 'captionStrong'} color={isSelected ? 'goldText' : undefined}>
        {name}
      </Text>
      {product && (
        <Text variant="footnote" color="secondaryText" align="center">
          {isNarrowWindow ? formatPrice(product.price) : formatShortCharge(product.price, planPeriod)}
        </Text>
      )}
      {statusLabel && (
        <Text variant="footnote" color="accent" align="center">
          {statusLabel}
        </Text>
      )}
    </Column>
  );
}

/** Compares the plans. A column is one radio button, whose label states all of its rows. */
export function PlanTable({ offers, selectedOffer, onSelect }: PlanTableProps): ReactElement {
  const styles = useStyles();
  const rowStyle = [styles.row, { height: ROW_HEIGHT * useWindowDimensions().fontScale }];
  const labelVariant = useIsNarrowWindow() ? 'footnote' : 'caption';

  function renderColumn(offer: Offer): ReactElement {
    const isSelected = offer === selectedOffer && offer.product !== undefined;
    const columnProps = { 'aria-label': describeOffer(offer), style: styles.column };
    const cells = (
      <>
        {isSelected && <View style={styles.selection} />}
        <PlanHeader offer={offer} isSelected={isSelected} />
        {offer.features.map(({ label, value }) => (
          <Column key={label} align="center" style={rowStyle}>
            <FeatureValue value={value} />
          </Column>
        ))}
      </>
    );
    return offer.product ? (
      <Touchable key={offer.id} role="radio" aria-checked={isSelected} onPress={() => onSelect(offer)} {...columnProps}>
        {cells}
      </Touchable>
    ) : (
      <View key={offer.id} accessible role="group" {...columnProps}>
        {cells}
      </View>
    );
  }

  return (
    <Row align="stretch">
      <Column aria-hidden justify="flex-end" style={styles.labels}>
        {offers[0]?.features.map(({ label }) => (
          <View key={label} style={[rowStyle, styles.label]}>
            <Text variant={labelVariant} color="secondaryText">
              {label}
            </Text>
          </View>
        ))}
      </Column>
      {offers.map(renderColumn)}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  labels: { flex: LABEL_COLUMN_FLEX },
  label: { paddingRight: SPACING.sm },
  column: { flex: 1 },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.goldText,
    backgroundColor: palette.goldTint,
  },
  header: { flexGrow: 1, paddingVertical: SPACING.md },
  row: { justifyContent: 'center', borderTopWidth: 1, borderTopColor: palette.cardBorder },
}));
