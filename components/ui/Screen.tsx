import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/layout';
import { useIsWideWindow } from '@/hooks/theme/use-is-wide-window';

import { Background } from './Background';

interface ScreenProps {
  /** A cover's colour, for Title Detail and Player. */
  tintColor?: string;
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean;
  /** On a tablet, limits the height and centres the content, so that the footer stays near the fields. */
  isForm?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, safe areas and the maximum content width. */
export function Screen({ tintColor, isTab, isForm, children }: ScreenProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isHeightLimited = useIsWideWindow() && isForm;
  const safeArea = { paddingTop: top, paddingRight: right, paddingBottom: isTab ? 0 : bottom, paddingLeft: left };
  return (
    <View style={styles.screen}>
      <Background tintColor={tintColor} />
      <View style={[styles.content, isHeightLimited && styles.form, safeArea]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
  content: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  form: { maxHeight: SIZES.maxFormHeight },
});
