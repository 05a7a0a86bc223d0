import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import type { LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type LibrarySection, librarySectionSchema } from '@/services/library/library-sections';

import { Chip } from '../ui/Chip';
import { HorizontalScroll } from '../ui/HorizontalScroll';

const SECTION_LABELS: Record<LibrarySection, string> = {
  reading: 'Reading',
  saved: 'Saved',
  bookmarks: 'Bookmarks',
  highlights: 'Highlights',
  downloads: 'Downloads',
  following: 'Following',
  purchased: 'Purchased',
};

interface SectionTabsProps {
  section: LibrarySection;
  onChange(section: LibrarySection): void;
}

/** Keeps the tab of `section` centred, so that the adjacent tabs indicate that the row scrolls. */
export function SectionTabs({ section, onChange }: SectionTabsProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [centerXBySection, setCenterXBySection] = useState<Partial<Record<LibrarySection, number>>>({});
  const scrollX = Math.max(0, (centerXBySection[section] ?? 0) - viewportWidth / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
  }, [scrollX, isMotionReduced]);

  function storeLayout(name: LibrarySection, { x, width }: LayoutRectangle): void {
    setCenterXBySection((previous) => ({ ...previous, [name]: x + width / 2 }));
  }

  return (
    <HorizontalScroll
      ref={scrollRef}
      role="tablist"
      aria-label="Library sections"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
    >
      {librarySectionSchema.options.map((name) => (
        <Chip
          key={name}
          role="tab"
          label={SECTION_LABELS[name]}
          isSelected={name === section}
          onLayout={({ nativeEvent }) => storeLayout(name, nativeEvent.layout)}
          onPress={() => onChange(name)}
        />
      ))}
    </HorizontalScroll>
  );
}
