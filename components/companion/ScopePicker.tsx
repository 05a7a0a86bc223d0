import { type ReactElement, useState } from 'react';

import type { Scope, ScopeSelection } from '@/domain/companion/companion';

import { BookPickerSheet } from './BookPickerSheet';
import { AuthorPickerSheet } from '../catalog/AuthorPickerSheet';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';

const SCOPE_OPTIONS = [
  { scope: 'general', icon: 'library-outline', label: 'General', description: 'The whole library' },
  { scope: 'book', icon: 'book-outline', label: 'Book', description: 'One book or course' },
  { scope: 'author', icon: 'person-outline', label: 'Author', description: 'One author, in their own words' },
] as const;

interface ScopePickerProps {
  selection: ScopeSelection;
  /** The name of the selected title or author. */
  subjectName: string | undefined;
  onChange(selection: ScopeSelection): void;
  onClose(): void;
}

/** Asks for a scope and then, unless it is General, for its title or author. */
export function ScopePicker({ selection, subjectName, onChange, onClose }: ScopePickerProps): ReactElement {
  const [subjectScope, setSubjectScope] = useState<Exclude<Scope, 'general'> | null>(null);

  function selectScope(newSelection: ScopeSelection): void {
    onClose();
    onChange(newSelection);
  }

  if (subjectScope) {
    const SubjectSheet = subjectScope === 'book' ? BookPickerSheet : AuthorPickerSheet;
    return (
      <SubjectSheet
        selectedId={selection.scopeId}
        onSelect={({ id }: { id: string }) => selectScope({ scope: subjectScope, scopeId: id })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Answer from" onClose={onClose}>
      <Column role="radiogroup" aria-label="Scope">
        {SCOPE_OPTIONS.map(({ scope, description, ...option }) => (
          <OptionRow
            key={scope}
            {...option}
            description={scope === selection.scope && subjectName ? subjectName : description}
            isSelected={scope === selection.scope}
            onPress={() => (scope === 'general' ? selectScope({ scope }) : setSubjectScope(scope))}
          />
        ))}
      </Column>
    </Sheet>
  );
}
