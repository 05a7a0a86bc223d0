import type { ReactElement } from 'react';

import type { ScopeSelection } from '@/domain/companion/companion';

import { BookPickerSheet } from './BookPickerSheet';
import { AuthorPickerSheet } from '../catalog/AuthorPickerSheet';

interface SubjectPickerSheetProps {
  selection: ScopeSelection;
  onChange(selection: ScopeSelection): void;
  onClose(): void;
}

export function SubjectPickerSheet({
  selection: { scope, scopeId },
  onChange,
  onClose,
}: SubjectPickerSheetProps): ReactElement {
  const PickerSheet = scope === 'book' ? BookPickerSheet : AuthorPickerSheet;

  function selectSubject({ id }: { id: string }): void {
    onClose();
    onChange({ scope, scopeId: id });
  }

  return <PickerSheet selectedId={scopeId} onSelect={selectSubject} onClose={onClose} />;
}
