import { Center, Loader } from '@mantine/core';
import type { ReactElement } from 'react';

export function LoadingState(): ReactElement {
  return (
    <Center role="status" aria-label="Loading" flex={1} p="xl">
      <Loader />
    </Center>
  );
}
