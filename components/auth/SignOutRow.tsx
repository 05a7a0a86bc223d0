import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';

export function SignOutRow({ onSignedOut }: { onSignedOut(): void }): ReactElement {
  const { auth, playback, sync } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate: signOut, isPending } = useMutation({
    async mutationFn() {
      // Stopping saves the position, so that it is sent while the token is still valid.
      playback.stopPlayback();
      await sync.flushPendingRecords();
      setIsDialogOpen(false);
      await auth.signOut();
    },
    onSuccess: () => onSignedOut(),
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
