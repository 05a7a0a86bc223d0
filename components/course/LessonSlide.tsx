import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RADII } from '@/constants/layout';

import { SlideViewer } from './SlideViewer';
import { Touchable } from '../ui/Touchable';

const DEFAULT_ASPECT_RATIO = 16 / 9;
/** The maximum share of the window height that the slide takes. The transcript takes the rest. */
const MAX_HEIGHT_RATIO = 0.25;

export function LessonSlide({ uri, name }: { uri: string; name: string }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const maxWidth = useWindowDimensions().height * MAX_HEIGHT_RATIO * aspectRatio;

  return (
    <>
      <Touchable
        aria-label="Enlarge the slide"
        style={[styles.slide, { maxWidth }]}
        onPress={() => setIsViewerOpen(true)}
      >
        <Image
          source={uri}
          accessibilityLabel=""
          style={{ aspectRatio }}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </Touchable>
      {isViewerOpen && (
        <SlideViewer uri={uri} name={name} aspectRatio={aspectRatio} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slide: { width: '100%', alignSelf: 'center', overflow: 'hidden', borderRadius: RADII.card },
});
