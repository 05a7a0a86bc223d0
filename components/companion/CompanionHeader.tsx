import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import type { ScopeSelection, Usage } from '@/domain/companion/companion';
import { useScopeSubject } from '@/hooks/companion/use-scope-subject';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { ScopePicker } from './ScopePicker';
import { FixedContent } from '../ui/FixedContent';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Shown until the name of the title or the author has loaded. */
const SCOPE_NAMES = { book: 'One book', author: 'One author', general: 'Whole library' } as const;
/** Extends the one-line scope button to a full touch target without taking layout space. */
const TOUCH_AREA_INSET = (SIZES.touchTarget - TEXT_VARIANTS.captionStrong.lineHeight) / 2;

interface CompanionHeaderProps {
  selection: ScopeSelection;
  usage: Usage | undefined;
  actions: ReactNode;
  onSelectionChange(selection: ScopeSelection): void;
}

/** The screen's name above one line that holds the scope and the quota. */
export function CompanionHeader({ selection, usage, actions, onSelectionChange }: CompanionHeaderProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { title, author } = useScopeSubject(selection);
  const subjectName = title?.name ?? author?.name;
  const scopeName = subjectName ?? SCOPE_NAMES[selection.scope];
  const isQuotaShort = useIsNarrowWindow() || selection.scope !== 'general';

  return (
    <FixedContent>
      <Row gap="sm">
        <Column fill>
          <Text isCompact role="heading" variant="title">
            Companion
          </Text>
          <Row gap="xs">
            <Touchable aria-label={`Scope: ${scopeName}`} style={styles.scope} onPress={() => setIsPickerOpen(true)}>
              <Row gap="xs">
                <Text isCompact variant="captionStrong" color="accent" numberOfLines={1}>
                  {scopeName}
                </Text>
                <Icon name="chevron-down" size="xs" color="accent" />
              </Row>
            </Touchable>
            {usage && (
              <Text isCompact variant="caption" color="secondaryText" style={styles.quota}>
                · {usage.remainingCount} {isQuotaShort ? 'left' : `of ${usage.limit} left today`}
              </Text>
            )}
          </Row>
        </Column>
        {actions}
      </Row>
      {isPickerOpen && (
        <ScopePicker
          selection={selection}
          subjectName={subjectName}
          onChange={onSelectionChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FixedContent>
  );
}

const styles = StyleSheet.create({
  scope: { flexShrink: 1, paddingVertical: TOUCH_AREA_INSET, marginVertical: -TOUCH_AREA_INSET },
  quota: { flexShrink: 0 },
});
