import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

const INITIALS_SIZE_RATIO = 0.36;

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

/** A member's or an author's picture. The initials show until it has loaded, and when there is none. */
export function Avatar({ name, imageUrl, size = SIZES.touchTarget }: AvatarProps): ReactElement {
  const styles = useStyles();
  const initials = getInitials(name);
  return (
    <Column aria-hidden align="center" justify="center" style={[styles.circle, { width: size, height: size }]}>
      {initials === '' ? (
        <Icon name="person" color="accent" />
      ) : (
        <Text
          variant="title"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * INITIALS_SIZE_RATIO, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      )}
      {imageUrl ? <Image source={imageUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} /> : null}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  circle: { overflow: 'hidden', borderRadius: RADII.round, backgroundColor: palette.accentTint },
}));
