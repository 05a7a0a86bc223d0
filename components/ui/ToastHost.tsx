import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { TOAST_DURATIONS_MS } from '@/constants/motion';
import { useServices } from '@/contexts/ServicesContext';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Entrance } from './Entrance';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** A toast sits below the header, where it covers neither navigation nor playback controls nor the keyboard. */
const HEADER_HEIGHT = SIZES.touchTarget + 2 * SPACING.sm;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toasts } = useServices();
  const { toast } = useStore(toasts.store);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.action ? TOAST_DURATIONS_MS.withAction : TOAST_DURATIONS_MS.message;
    const timer = setTimeout(() => toasts.dismissToast(), durationMs);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  function handleAction(): void {
    toasts.dismissToast();
    action?.onPress();
  }

  return (
    <View style={[styles.host, { top: top + HEADER_HEIGHT }]}>
      <Entrance key={message} role="status" style={styles.toast}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={isError ? 'danger' : 'accent'} />
        <Text variant="captionStrong" style={styles.message}>
          {message}
        </Text>
        {action && <TextButton label={action.label} onPress={handleAction} />}
        <IconButton
          icon="close"
          label="Hide message"
          variant="plain"
          color="secondaryText"
          onPress={() => toasts.dismissToast()}
        />
      </Entrance>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  host: { position: 'absolute', left: SPACING.md, right: SPACING.md, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: palette.elevatedFill,
    boxShadow: palette.elevatedShadow,
  },
  message: { flex: 1, padding: SPACING.md },
}));
