import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_WIDTHS, SIZES, SPACING } from '@/constants/layout';
import type { Scope, ScopeSelection, Usage } from '@/domain/companion/companion';
import { useScopeSubject } from '@/hooks/companion/use-scope-subject';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { Cover } from '../catalog/Cover';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SCOPE_OPTIONS = [
  { value: 'book', label: 'Book' },
  { value: 'author', label: 'Author' },
  { value: 'general', label: 'General' },
] as const;

interface ScopeBarProps {
  selection: ScopeSelection;
  usage: Usage | undefined;
  onScopeChange(scope: Scope): void;
  onChooseSubject(): void;
}

function SubjectButton({ selection, onPress }: { selection: ScopeSelection; onPress(): void }): ReactElement {
  const { title, author } = useScopeSubject(selection);
  const prompt = selection.scope === 'book' ? 'Choose a book' : 'Choose an author';
  const name = title?.name ?? author?.name;
  return (
    <Touchable aria-label={name ? `${prompt}: ${name}` : prompt} style={styles.subjectButton} onPress={onPress}>
      {title && <Cover item={title} width={COVER_WIDTHS.xs - SPACING.xs} />}
      {author && <Avatar name={author.name} imageUrl={author.photoUrl} size={SPACING.xxxl} />}
      <Text isCompact variant="bodyStrong" numberOfLines={1}>
        {name ?? prompt}
      </Text>
      <Icon name="chevron-down" size="sm" />
    </Touchable>
  );
}

export function ScopeBar({ selection, usage, onScopeChange, onChooseSubject }: ScopeBarProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Column gap="sm">
      <SegmentedControl label="Scope" options={SCOPE_OPTIONS} value={selection.scope} onChange={onScopeChange} />
      <Row gap="md" justify="space-between" style={styles.row}>
        {selection.scope === 'general' ? (
          <Text isCompact variant="bodyStrong">
            The whole library
          </Text>
        ) : (
          <SubjectButton selection={selection} onPress={onChooseSubject} />
        )}
        {usage && (
          <Text isCompact variant="caption" color="secondaryText" style={styles.usage}>
            {isNarrowWindow ? usage.remainingCount : `${usage.remainingCount} of ${usage.limit}`} left today
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget },
  subjectButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: SPACING.sm },
  usage: { flexShrink: 0 },
});
