import type { Anchor } from '@/domain/anchors/anchor';

const CFI_PARAM_NAMES = ['cfi', 'markedCfiRange', 'startCfi'] as const;
const SECONDS_PARAM_NAMES = ['startSec', 'audioSec'] as const;

/** The params that name a position in a title. A route has at most one of them. */
export type RoutePosition = Partial<
  Record<(typeof CFI_PARAM_NAMES)[number], string> & Record<(typeof SECONDS_PARAM_NAMES)[number], number>
> & {
  /** The version that the position refers to. Without it, that is the version that the device opens. */
  contentVersion?: string;
};

function findParamName<Name extends keyof RoutePosition>(
  params: RoutePosition,
  names: readonly Name[],
): Name | undefined {
  return names.find((name) => params[name] !== undefined);
}

export function getRouteAnchor(params: RoutePosition): Anchor | null {
  const cfiName = findParamName(params, CFI_PARAM_NAMES);
  const name = cfiName ?? findParamName(params, SECONDS_PARAM_NAMES);
  if (!name) return null;
  return { format: cfiName ? 'ebook' : 'audio', contentVersion: params.contentVersion, position: String(params[name]) };
}

/** The inverse of `getRouteAnchor`. */
export function replaceRoutePosition<Params extends RoutePosition>(params: Params, position: string): Params {
  const cfiName = findParamName(params, CFI_PARAM_NAMES);
  const secondsName = findParamName(params, SECONDS_PARAM_NAMES);
  if (cfiName) return { ...params, [cfiName]: position };
  return secondsName ? { ...params, [secondsName]: Number(position) } : params;
}
