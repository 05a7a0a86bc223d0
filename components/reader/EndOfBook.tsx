import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { ReaderSession } from '@/services/reader/reader-session';

import { FinishedTitle } from '../catalog/FinishedTitle';
import type { ItemActions } from '../catalog/ItemRow';
import { Sheet } from '../ui/Sheet';

interface EndOfBookProps extends ItemActions {
  session: ReaderSession;
  onDone(): void;
}

/** Appears when the member turns past the last page of the main text. */
export function EndOfBook({ session: { title, position }, ...actions }: EndOfBookProps): ReactElement | null {
  const isShown = useStore(position.store, (state) => state.isEndShown);
  if (!isShown) return null;

  const closeSheet = (): void => position.dismissEnd();
  return (
    <Sheet isTitleHidden title="Finished" height="full" onClose={closeSheet}>
      <FinishedTitle
        title={title}
        returnAction={{ label: 'Keep reading', onPress: closeSheet }}
        onTry={closeSheet}
        {...actions}
      />
    </Sheet>
  );
}
