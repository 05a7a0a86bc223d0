import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { RADII, SIZES, SPACING, type SpacingName } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { useEntranceProgress } from '@/hooks/theme/use-entrance-progress';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Stack';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  isTitleHidden?: boolean;
  isDimmed?: boolean;
  /** `content` is as tall as its children and scrolls them. `full` fills the screen, for a child that is a list. */
  height?: 'content' | 'full';
  gap?: SpacingName;
  /** Stays in view below the scrolling children. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet. It is open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({
  title,
  isTitleHidden,
  isDimmed,
  height = 'content',
  gap = 'none',
  footer,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const progress = useEntranceProgress(DURATIONS_MS.normal);
  const dragDistance = useSharedValue(0);

  const dragGesture = usePanGesture({
    onUpdate: (event) => dragDistance.set(Math.max(0, event.translationY)),
    onDeactivate: () => {
      if (dragDistance.get() > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0, { duration: DURATIONS_MS.fast }));
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * (windowHeight / 2) + dragDistance.get() }],
  }));

  return (
    <Overlay label={title} justify="flex-end" isDimmed={isDimmed} onClose={onClose}>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, height === 'full' && styles.full, { paddingBottom: bottom }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            {!isTitleHidden && (
              <Row gap="md" justify="space-between">
                <Text role="heading" variant="title" numberOfLines={2}>
                  {title}
                </Text>
                {(height === 'full' || footer) && <IconButton icon="close" label="Close sheet" onPress={onClose} />}
              </Row>
            )}
          </View>
        </GestureDetector>
        {height === 'full' ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !!footer && styles.contentAboveFooter, { gap: SPACING[gap] }]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.surfaceFill,
    boxShadow: palette.elevatedShadow,
  },
  full: { flex: 1 },
  header: { gap: SPACING.md, paddingHorizontal: SIZES.screenMargin, paddingVertical: SPACING.md },
  handle: {
    width: SPACING.xxxl,
    height: SPACING.xs,
    alignSelf: 'center',
    borderRadius: RADII.round,
    backgroundColor: palette.tertiaryText,
  },
  contentAboveFooter: { paddingBottom: SPACING.sm },
  footer: { gap: SPACING.md, paddingHorizontal: SIZES.screenMargin, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  content: { paddingHorizontal: SIZES.screenMargin, paddingBottom: SPACING.xl },
}));
