import type { ReactElement } from 'react';

import { getMinTier } from '@/domain/billing/entitlements';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatItemLength } from '@/domain/catalog/item-length';
import { formatCount, formatDuration } from '@/domain/common/format';
import { useIsFormatLocked } from '@/hooks/billing/use-is-format-locked';

import { Badge } from '../ui/Badge';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** An item's formats and their locks, followed by the time that it takes. */
export function FormatBadges({ item }: { item: CatalogItem }): ReactElement {
  const isFormatLocked = useIsFormatLocked();
  const lessonsLabel = formatCount(item.lessonCount, 'lesson');
  const badges = (
    [
      { format: 'ebook', isAvailable: item.hasEbook, icon: 'book', label: 'Ebook', lockedLabel: 'Ebook' },
      {
        format: 'audio',
        isAvailable: item.hasAudio,
        icon: 'headset',
        label: item.hasEbook ? formatDuration(item.durationSec) : 'Audio',
        lockedLabel: 'Audio',
      },
      {
        format: 'course',
        isAvailable: item.kind === 'course',
        icon: 'school',
        label: lessonsLabel,
        lockedLabel: lessonsLabel,
      },
    ] as const
  ).filter((badge) => badge.isAvailable);

  return (
    <Row wrap gap="xs">
      {badges.map(({ format, icon, label, lockedLabel }) =>
        isFormatLocked(item, format) ? (
          <Badge key={format} tone="gold" icon="lock-closed" label={lockedLabel} />
        ) : (
          <Badge key={format} icon={icon} label={label} />
        ),
      )}
      {badges.every(({ format }) => getMinTier(item, format) === 'none') && <Badge icon="gift" label="Free" />}
      <Text variant="footnote" color="secondaryText">
        {item.kind === 'course' ? formatDuration(item.durationSec) : formatItemLength(item)}
      </Text>
    </Row>
  );
}
