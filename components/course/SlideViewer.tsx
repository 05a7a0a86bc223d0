import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/motion';

import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

const MAX_SCALE = 5;
const TOGGLED_SCALE = 2.5;

interface SlideViewerProps {
  uri: string;
  name: string;
  aspectRatio: number;
  onClose(): void;
}

/** A full-screen slide: pinch or double-tap to zoom, and drag to move. */
export function SlideViewer({ uri, name, aspectRatio, onClose }: SlideViewerProps): ReactElement {
  const { width } = useWindowDimensions();
  const scale = useSharedValue(1);
  /** From -1 to 1 on each axis: how far the slide is moved toward its edge. */
  const panFraction = useSharedValue({ x: 0, y: 0 });

  function getMaxOffset(): { x: number; y: number } {
    'worklet';
    const x = Math.max(1, ((scale.get() - 1) * width) / 2);
    return { x, y: x / aspectRatio };
  }

  function toggleZoom(): void {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE, { duration: DURATIONS_MS.normal }));
  }

  const gesture = useSimultaneousGestures(
    useTapGesture({ numberOfTaps: 2, onActivate: toggleZoom }),
    usePinchGesture({ onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)) }),
    usePanGesture({
      onUpdate: ({ changeX, changeY }) => {
        const maxOffset = getMaxOffset();
        const { x, y } = panFraction.get();
        panFraction.set({ x: clamp(x + changeX / maxOffset.x, -1, 1), y: clamp(y + changeY / maxOffset.y, -1, 1) });
      },
    }),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: panFraction.get().x * getMaxOffset().x },
      { translateY: panFraction.get().y * getMaxOffset().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <Overlay label="Slide" justify="center" onClose={onClose}>
      <View style={StyleSheet.absoluteFill}>
        <Screen>
          <ScreenHeader
            title={name}
            backButton="close"
            onBack={onClose}
            actions={<IconButton icon="search" label="Toggle zoom" onPress={toggleZoom} />}
          />
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.viewport}>
              <Animated.View style={zoomStyle}>
                <Image
                  source={uri}
                  accessibilityLabel={`Slide for ${name}`}
                  allowDownscaling={false}
                  style={{ aspectRatio }}
                />
              </Animated.View>
            </View>
          </GestureDetector>
        </Screen>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, justifyContent: 'center', overflow: 'hidden' } });
