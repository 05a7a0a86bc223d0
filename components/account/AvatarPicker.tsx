import type { ReactElement } from 'react';

import { usePhotoPicker } from '@/hooks/account/use-photo-picker';
import type { PickedPhoto } from '@/services/account/photo-picker';

import { Avatar } from '../ui/Avatar';
import { ErrorText } from '../ui/ErrorText';
import { Column, Row } from '../ui/Stack';
import { TextButton } from '../ui/TextButton';

const PREVIEW_SIZE = 96;

interface AvatarPickerProps {
  name: string;
  imageUrl: string | null;
  /** Null means that the member removed the photo. */
  onChange(photo: PickedPhoto | null): void;
}

export function AvatarPicker({ name, imageUrl, onChange }: AvatarPickerProps): ReactElement {
  const { mutate: pickPhoto, isError } = usePhotoPicker(onChange);

  return (
    <Column align="center">
      <Avatar name={name} imageUrl={imageUrl} size={PREVIEW_SIZE} />
      <Row wrap gap="xl" justify="center">
        <TextButton label={imageUrl === null ? 'Add a photo' : 'Change photo'} onPress={pickPhoto} />
        {imageUrl !== null && <TextButton label="Remove photo" color="secondaryText" onPress={() => onChange(null)} />}
      </Row>
      {isError && <ErrorText message="We couldn’t open that photo. Try another one." />}
    </Column>
  );
}
