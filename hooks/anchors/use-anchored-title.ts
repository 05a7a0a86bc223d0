import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { type Anchor, moveAnchorsEndpoint } from '@/domain/anchors/anchor';
import type { Title } from '@/domain/catalog/catalog';
import { isOfOtherVersion } from '@/services/anchors/record-anchors';
import { getRouteAnchor, replaceRoutePosition, type RoutePosition } from '@/services/anchors/route-anchor';
import { isTransientError } from '@/services/api/retry-policy';

import { useItemOfKind } from '../catalog/use-item';

const APPROXIMATE_MESSAGE = 'This title was updated, so your place may be a little off.';

interface MoveStatus {
  /** False until the positions are in the title's version, or that request has failed. */
  isSettled: boolean;
  /** True when the request failed and an anchor is of another version. */
  isApproximate: boolean;
  error: Error | null;
  refetch(): void;
}

interface AnchoredTitle<Params> {
  /** Undefined while loading and after an error. */
  title: Title | undefined;
  /** The route's params, with their position in the version of `title`. */
  params: Params;
  error: Error | null;
  refetch(): void;
}

/** Requests the moves of `anchors` unless the device has them. */
function useMoves(title: Title | undefined, anchors: readonly Anchor[]): MoveStatus {
  const { anchors: anchorService, downloads, queryKeys } = useServices();
  const { moves } = anchorService;
  useStore(moves.store);
  const pendingAnchors = anchors.filter((anchor) => title && !moves.isLocated(title, anchor));
  const { error, refetch } = useQuery({
    queryKey: queryKeys.getEndpointKey(moveAnchorsEndpoint, [title?.id, title?.contentVersion, pendingAnchors]),
    queryFn:
      title && pendingAnchors.length > 0 ? () => moves.fetchMoves(title, pendingAnchors).then(() => null) : skipToken,
    gcTime: 0,
  });

  const isApproximate = pendingAnchors.some((anchor) => title && isOfOtherVersion(anchor, title));
  // No Retry for a download, which must open offline, or for a refusal, which the screen handles.
  const canRetry = isApproximate && isTransientError(error) && !downloads.getDownloadedItem(title?.id ?? '');
  const isSettled = pendingAnchors.length === 0 || (error !== null && !canRetry);
  return { isSettled, isApproximate: isApproximate && isTransientError(error), error, refetch: () => void refetch() };
}

/**
 * Returns the title for the Reader or the Player once the stored position and the route's are in its version, which
 * takes a request only after a republish. A version that is on screen stays until the next one is ready.
 */
export function useAnchoredTitle<Params extends RoutePosition & { titleId: string }>(
  format: Anchor['format'],
  routeParams: Params,
): AnchoredTitle<Params> {
  const { anchors, toasts } = useServices();
  const { item: title, ...titleQuery } = useItemOfKind('title', routeParams.titleId);
  const routeAnchor = useMemo(() => {
    const anchor = getRouteAnchor(routeParams);
    const recordAnchor = anchor && anchors.findRecordAnchor(routeParams.titleId, anchor);
    return recordAnchor ?? (anchor?.contentVersion === undefined ? null : anchor);
  }, [anchors, routeParams]);
  const requiredAnchors = [anchors.findProgressAnchor(routeParams.titleId, format), routeAnchor];
  const { isSettled, isApproximate, ...moveQuery } = useMoves(
    title,
    requiredAnchors.filter((anchor) => anchor !== null),
  );

  const position = title && routeAnchor ? anchors.moves.findMove(title, routeAnchor)?.position : undefined;
  const params = useMemo(
    () => (position === undefined ? routeParams : replaceRoutePosition(routeParams, position)),
    [routeParams, position],
  );

  const [opened, setOpened] = useState<{ title: Title; params: Params }>();
  const isReady = title !== undefined && isSettled;
  if (isReady && (opened?.title !== title || opened.params !== params)) setOpened({ title, params });

  useEffect(() => {
    if (isReady && isApproximate) toasts.showError(APPROXIMATE_MESSAGE);
  }, [isReady, isApproximate, toasts]);

  const shown = opened?.title.id === routeParams.titleId ? opened : { title: undefined, params };
  return { ...shown, ...(title ? moveQuery : titleQuery) };
}
