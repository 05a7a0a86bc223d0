import { type ReactElement, type ReactNode, useState } from 'react';

import { CommitmentSheetContext, type CommitmentSheetSubject } from '@/contexts/CommitmentSheetContext';
import { useServices } from '@/contexts/ServicesContext';

import { CommitmentSheet } from './CommitmentSheet';

/** Lets any screen in `children` open the one sheet. It closes when the member's session ends. */
export function CommitmentSheetHost({ children }: { children: ReactNode }): ReactElement {
  const { uid } = useServices();
  const [subject, setSubject] = useState<CommitmentSheetSubject | null>(null);
  const [subjectUid, setSubjectUid] = useState(uid);
  if (subjectUid !== uid) {
    setSubjectUid(uid);
    setSubject(null);
  }

  return (
    <CommitmentSheetContext value={setSubject}>
      {children}
      {subject && <CommitmentSheet subject={subject} onClose={() => setSubject(null)} />}
    </CommitmentSheetContext>
  );
}
