import type { ReactElement } from 'react';

import { COVER_ASPECT_RATIO, SIZES } from '@/constants/layout';
import { formatAuthorNames, type Title } from '@/domain/catalog/catalog';

import { Cover } from './Cover';
import { Entrance } from '../ui/Entrance';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Names the title in the screen's header once `TitleHero` has scrolled away. */
export function TitleBar({ title }: { title: Title }): ReactElement {
  return (
    <Entrance>
      <Row aria-hidden gap="md">
        <Cover item={title} width={SIZES.touchTarget * COVER_ASPECT_RATIO} />
        <Column fill>
          <Text isCompact variant="smallTitle" numberOfLines={1}>
            {title.name}
          </Text>
          <Text isCompact variant="caption" color="secondaryText" numberOfLines={1}>
            {formatAuthorNames(title)}
          </Text>
        </Column>
      </Row>
    </Entrance>
  );
}
