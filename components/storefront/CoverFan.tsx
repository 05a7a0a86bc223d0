import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COVER_ASPECT_RATIO } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';

import { Cover } from '../catalog/Cover';

/** The side of the front cover on which each cover lies: the front one, then one to its left and one to its right. */
const COVER_SIDES = [0, -1, 1] as const;
const BACK_COVER = { offsetRatio: 0.62, scale: 0.86, angleDeg: 9 } as const;

interface CoverFanProps {
  /** The first three are shown. */
  items: readonly CatalogItem[];
  coverWidth: number;
}

export function CoverFan({ items, coverWidth }: CoverFanProps): ReactElement {
  const shownItems = items.slice(0, COVER_SIDES.length);
  const offset = coverWidth * BACK_COVER.offsetRatio;
  const frontLeft = shownItems.length > 1 ? offset : 0;
  const size = { width: coverWidth + offset * (shownItems.length - 1), height: coverWidth / COVER_ASPECT_RATIO };

  return (
    <View style={size}>
      {shownItems.map((item, index) => {
        const side = COVER_SIDES[index] ?? 0;
        const transform = [{ rotate: `${side * BACK_COVER.angleDeg}deg` }, { scale: BACK_COVER.scale }];
        return (
          <View
            key={item.id}
            style={[styles.cover, { left: frontLeft + side * offset }, side === 0 ? styles.front : { transform }]}
          >
            <Cover item={item} width={coverWidth} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { position: 'absolute' }, front: { zIndex: 1 } });
