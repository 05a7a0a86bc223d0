import type { ReactElement } from 'react';

import { getMinTier } from '@/domain/billing/entitlements';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatCount, formatDuration } from '@/domain/common/format';
import { useIsFormatLocked } from '@/hooks/billing/use-is-format-locked';

import { Badge } from '../ui/Badge';
import { Row } from '../ui/Stack';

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
        label: formatDuration(item.durationSec),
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
    </Row>
  );
}
