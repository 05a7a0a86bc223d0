import type { ReactElement } from 'react';

import { COVER_WIDTHS, SPACING } from '@/constants/layout';
import type { Prompt, Suggestions } from '@/domain/companion/companion';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Cover } from '../catalog/Cover';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface StarterListProps {
  starters: Suggestions['starters'];
  showsCovers: boolean;
  disabled: boolean;
  onAsk(prompt: Prompt): void;
}

export function StarterList({ starters, showsCovers, disabled, onAsk }: StarterListProps): ReactElement {
  const styles = useStyles();
  return (
    <Card padding="xs">
      {starters.map(({ item, ...prompt }, index) => (
        <ListRow
          key={prompt.text}
          label={prompt.text}
          leading={showsCovers && <Cover item={item} width={COVER_WIDTHS.xs} />}
          accessory={<Icon name="arrow-forward" size="sm" color="accent" />}
          disabled={disabled}
          style={[styles.row, index > 0 && styles.separator]}
          onPress={() => onAsk(prompt)}
        />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { marginHorizontal: SPACING.md, paddingVertical: SPACING.xs / 2 },
  separator: { borderTopWidth: 1, borderTopColor: palette.cardBorder },
}));
