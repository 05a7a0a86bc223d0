import { Button } from '@mantine/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { createHashRouter, RouterProvider } from 'react-router';

import { routes } from './routes';
import { createQueryClient } from '../hooks/query-client';
import { EntryPage } from '../session/EntryPage';
import { ExpiredSignInDialog } from '../session/ExpiredSignInDialog';
import { useSession, useSessionState } from '../session/SessionContext';
import { SignInForm } from '../session/SignInForm';
import { LoadingState } from '../ui/LoadingState';

const router = createHashRouter(routes);

function SessionPage(): ReactElement {
  const session = useSession();
  const { status, account } = useSessionState();

  switch (status) {
    case 'loading':
      return <LoadingState />;
    case 'signedOut':
      return (
        <EntryPage title="Sign in" message="Publish titles and look after the Cairnway library.">
          <SignInForm />
        </EntryPage>
      );
    case 'notEditor':
      return (
        <EntryPage
          title="This site is for editors"
          message={`${account.email} can’t edit the catalog. Ask your Cairnway administrator for editor access, then sign in again.`}
        >
          <Button size="md" onClick={() => session.signOut()}>
            Use another account
          </Button>
        </EntryPage>
      );
    default:
      return (
        <>
          <RouterProvider router={router} />
          <ExpiredSignInDialog />
        </>
      );
  }
}

function AccountScope(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SessionPage />
    </QueryClientProvider>
  );
}

/** `key` discards the query cache and all component state when the account changes. */
export function Site(): ReactElement {
  return <AccountScope key={useSessionState().account?.uid} />;
}
