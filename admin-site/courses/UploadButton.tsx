import { Button, FileButton } from '@mantine/core';
import { type ReactElement, type ReactNode, useRef } from 'react';

import type { StoredFile } from './course-outline';
import { useFileUpload } from './use-file-upload';

interface UploadButtonProps {
  /** Such as "slide". */
  noun: string;
  accept?: string;
  maxBytes: number;
  isDisabled?: boolean;
  onUploaded(file: StoredFile): void;
  children: ReactNode;
}

export function UploadButton({
  noun,
  accept,
  maxBytes,
  isDisabled,
  onUploaded,
  children,
}: UploadButtonProps): ReactElement {
  const { isPending, uploadFile } = useFileUpload(maxBytes, onUploaded);
  const resetInput = useRef<() => void>(null);

  function chooseFile(file: File | null): void {
    if (file) uploadFile(file);
    // An empty input lets the same file be chosen again.
    resetInput.current?.();
  }

  return (
    <FileButton
      accept={accept}
      resetRef={resetInput}
      inputProps={{ 'aria-label': `File of the ${noun}` }}
      onChange={chooseFile}
    >
      {(buttonProps) => (
        <Button {...buttonProps} variant="default" flex="none" loading={isPending} disabled={isDisabled}>
          {children}
        </Button>
      )}
    </FileButton>
  );
}
