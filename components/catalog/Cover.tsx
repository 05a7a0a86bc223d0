import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { COVER_ASPECT_RATIO, COVER_WIDTHS } from '@/constants/layout';
import { COVER_COLORS } from '@/constants/palettes';
import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';

import { Text } from '../ui/Text';

const RATIOS_TO_WIDTH = { spineRadius: 0.03, edgeRadius: 0.075, fontSize: 0.11, lineHeight: 0.135 } as const;

interface CoverProps {
  item: Pick<CatalogItem, 'id' | 'name' | 'coverUrl' | 'coverColor'>;
  width?: number;
}

function NameLabel({ name, coverWidth }: { name: string; coverWidth: number }): ReactElement {
  const fontStyle = {
    fontSize: coverWidth * RATIOS_TO_WIDTH.fontSize,
    lineHeight: coverWidth * RATIOS_TO_WIDTH.lineHeight,
  };
  return (
    <View style={styles.label}>
      <Text
        variant="smallTitle"
        align="center"
        numberOfLines={5}
        allowFontScaling={false}
        style={[styles.name, fontStyle]}
      >
        {name}
      </Text>
    </View>
  );
}

/** A 2:3 cover. When it has no image, or the image fails to load, it shows the item's name. */
export function Cover({ item, width = COVER_WIDTHS.md }: CoverProps): ReactElement {
  const localUri = useStore(useServices().downloads.coverUriStore, (uriByItemId) => uriByItemId[item.id]);
  const imageUri = localUri ?? item.coverUrl;
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const shape = {
    width,
    height: width / COVER_ASPECT_RATIO,
    borderRadius: width * RATIOS_TO_WIDTH.edgeRadius,
    borderTopLeftRadius: width * RATIOS_TO_WIDTH.spineRadius,
    borderBottomLeftRadius: width * RATIOS_TO_WIDTH.spineRadius,
    backgroundColor: item.coverColor,
  };

  return (
    <View aria-hidden style={[styles.cover, shape]}>
      {imageUri === null || imageUri === failedUri ? (
        <NameLabel name={item.name} coverWidth={width} />
      ) : (
        <Image
          source={imageUri}
          recyclingKey={item.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(imageUri)}
        />
      )}
      <View style={styles.spine} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', boxShadow: COVER_COLORS.shadow },
  spine: { position: 'absolute', width: '4%', height: '100%', backgroundColor: COVER_COLORS.spine },
  label: {
    marginTop: '24%',
    marginLeft: '12%',
    marginRight: '8%',
    padding: '6%',
    backgroundColor: COVER_COLORS.labelFill,
  },
  name: { color: COVER_COLORS.labelText },
});
