import { type ReactElement, useState } from 'react';

import { useSignOut } from '@/hooks/auth/use-sign-out';

import { Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';

export function SignOutRow({ onSignedOut }: { onSignedOut(): void }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate: signOut, isPending } = useSignOut(() => {
    setIsDialogOpen(false);
    onSignedOut();
  });

  function cancelSignOut(): void {
    if (!isPending) setIsDialogOpen(false);
  }

  return (
    <>
      <ListRow icon="log-out-outline" label="Sign out" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <Dialog
          title="Sign out?"
          message="Audio and reminders will stop. Your downloads and anything not yet synced stay on this device for your next sign-in."
          action={{ label: 'Yes, sign out', isLoading: isPending, onPress: signOut }}
          onClose={cancelSignOut}
        />
      )}
    </>
  );
}
