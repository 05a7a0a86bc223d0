import type { ReactElement } from 'react';

import { COVER_WIDTHS } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatQuotation } from '@/domain/companion/companion';
import { getAuthorQuotationEndpoint } from '@/domain/guide/guide-endpoints';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';

import { Cover } from '../catalog/Cover';
import { Card } from '../ui/Card';
import { Entrance } from '../ui/Entrance';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface AuthorQuotationProps {
  authorId: string;
  onOpenItem(item: CatalogItem): void;
}

export function AuthorQuotation({ authorId, onOpenItem }: AuthorQuotationProps): ReactElement | null {
  const { data, error, refetch } = useEndpointQuery(getAuthorQuotationEndpoint, { params: { authorId } });
  if (!data && error) return <ErrorBanner title="The quotation didn’t load" error={error} onRetry={refetch} />;
  if (!data?.quotation) return null;

  const { snippet, item } = data.quotation;
  return (
    <Entrance>
      <Touchable role="link" onPress={() => onOpenItem(item)}>
        <Card gap="md">
          <Text variant="quotation">{formatQuotation({ snippet, isStartCut: false, isEndCut: false })}</Text>
          <Row gap="md">
            <Cover item={item} width={COVER_WIDTHS.xs} />
            <Column fill>
              <Text variant="captionStrong" color="secondaryText" numberOfLines={2}>
                From {item.name}
              </Text>
            </Column>
            <Icon name="chevron-forward" size="sm" color="tertiaryText" />
          </Row>
        </Card>
      </Touchable>
    </Entrance>
  );
}
