import { type Account, getAccountEndpoint } from '@/domain/account/account';
import { findDeletedAccountsEndpoint } from '@/domain/account/account-endpoints';
import { ApiError } from '@/domain/api/api-error';
import type { Endpoint, EndpointRequest, EndpointResponse } from '@/domain/api/endpoint';
import type { Author, TitleOrCourse } from '@/domain/catalog/catalog';
import { listSections } from '@/domain/catalog/sections';
import type { AnchoredGuide } from '@/domain/guide/anchored-guide';
import { createMediaUrlEndpoint, MEDIA_URL_LIFETIME_SEC } from '@/domain/media/media';
import { createSampleUrlEndpoint } from '@/domain/sample/sample-files';
import type { StorefrontDefinition } from '@/domain/storefront/storefront-definition';
import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';
import { syncEndpoint } from '@/domain/sync/sync';
import { CatalogIndex } from '@/functions/src/catalog/catalog-index';
import { createCatalogRoutes } from '@/functions/src/catalog/catalog-routes';
import { createOutline } from '@/functions/src/catalog/outline';
import { createRelatedItemsRoute } from '@/functions/src/catalog/related-items';
import { buildIndex } from '@/functions/src/companion/indexing/build-index';
import { createGuideRoutes } from '@/functions/src/guide/guide-routes';
import { createStoredStorefront } from '@/functions/src/storefront/check-storefront';
import { resolveStorefront } from '@/functions/src/storefront/resolve-storefront';
import { syncRecords } from '@/functions/src/sync/sync-records';

import { buildAccount, buildTitle } from './catalog-builders';
import { FakeClock } from './fake-clock';
import { MemoryRecordRepository } from './memory-record-repository';

export const MEMBER_UID = 'member-1';

type Handler<E extends Endpoint> = (
  request: EndpointRequest<E> & { uid: string },
) => EndpointResponse<E> | Promise<EndpointResponse<E>>;

export function matchPath(endpoint: Endpoint, pathname: string) {
  return new RegExp(`^${endpoint.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
}

/** An in-memory API for service and screen tests. It answers account, catalog, media URL and sync requests by default. */
export class FakeServer {
  readonly clock = new FakeClock();
  account: Partial<Account> = {};
  deletedUids: string[] = [];
  items: TitleOrCourse[] = [buildTitle()];
  guideByItemId: Record<string, AnchoredGuide> = {};
  storefront: StorefrontDefinition = { shelves: [], situationPages: [] };
  authors: Author[] = [{ id: 'ada-stone', name: 'Ada Stone', bio: 'Ada writes about delegation.', photoUrl: null }];

  private readonly handlerByEndpoint = new Map<Endpoint, Handler<Endpoint>>();
  private readonly receivedRequests: { endpoint: Endpoint; request: unknown }[] = [];
  private readonly syncStoreByUid: Record<string, MemoryRecordRepository> = {};

  constructor() {
    this.setHandler(getAccountEndpoint, ({ uid }) =>
      buildAccount({ id: uid, checkedAt: this.clock.getNowMs(), ...this.account }),
    );
    this.setHandler(findDeletedAccountsEndpoint, ({ body }) => ({
      deletedUids: body.uids.filter((uid) => this.deletedUids.includes(uid)),
    }));
    this.setHandler(syncEndpoint, ({ uid, body }) => syncRecords(this.getSyncStore(uid), body, this.clock.getNowMs()));
    this.setHandler(getStorefrontEndpoint, () => this.loadStorefront().storefront);
    for (const endpoint of [createMediaUrlEndpoint, createSampleUrlEndpoint]) {
      this.setHandler(endpoint, ({ body }) => {
        const expiresAt = this.clock.getNowMs() + MEDIA_URL_LIFETIME_SEC * 1000;
        return { url: `https://media.test/${body.fileKey}?expiresAt=${expiresAt}`, expiresAt };
      });
    }

    const loadIndex = async () => new CatalogIndex(this.items);
    const getItem = async (itemId: string) =>
      this.items.find(({ id }) => id === itemId) ??
      Promise.reject(new ApiError(404, 'not_found', `no item has itemId "${itemId}"`));
    const catalogSources = {
      samples: { loadItem: getItem },
      storefronts: { loadStorefront: async () => this.loadStorefront() },
      outlines: { loadOutlines: async () => new Map(this.items.map((item) => [item.id, createOutline(item, null)])) },
      catalog: {
        loadIndex,
        findAuthor: async (authorId: string) => this.authors.find(({ id }) => id === authorId) ?? null,
      },
    };
    const guideRoutes = createGuideRoutes({
      catalog: {
        loadIndex,
        getItem: async (itemId) => ({
          ...(await getItem(itemId)),
          guideHash: this.guideByItemId[itemId] ? 'hash' : null,
        }),
      },
      indexes: {
        loadGuideIndex: async ({ id }) =>
          buildIndex({
            chapters: listSections(await getItem(id)),
            sentences: [],
            guide: this.guideByItemId[id] ?? null,
          }),
      },
      readEntitlements: async () => buildAccount(this.account),
    });
    for (const route of [
      ...createCatalogRoutes(catalogSources),
      createRelatedItemsRoute(catalogSources),
      ...guideRoutes,
    ]) {
      this.setHandler(route.endpoint, (request) => {
        const member = { uid: request.uid, email: '', emailVerified: true, authenticatedAt: 0 };
        return route.handleRequest({ ...request, member, headers: new Headers() });
      });
    }
  }

  /** A handler refuses a request by throwing an `ApiError`. */
  setHandler<E extends Endpoint>(endpoint: E, handler: Handler<E>) {
    this.handlerByEndpoint.set(endpoint, handler as Handler<Endpoint>);
  }

  getRequests<E extends Endpoint>(endpoint: E) {
    return this.receivedRequests
      .filter((entry) => entry.endpoint === endpoint)
      .map((entry) => entry.request as EndpointRequest<E>);
  }

  getSyncStore(uid = MEMBER_UID) {
    return (this.syncStoreByUid[uid] ??= new MemoryRecordRepository());
  }

  async handleRequest(url: string, { method, headers, body }: RequestInit) {
    const { pathname, searchParams } = new URL(url);
    const [endpoint, handler] =
      [...this.handlerByEndpoint].find(
        ([candidate]) => candidate.method === method?.toLowerCase() && matchPath(candidate, pathname),
      ) ?? [];
    // The app sees an endpoint without a handler as unreachable.
    if (!endpoint || !handler) throw new Error(`no handler for ${method} ${pathname}`);

    const request = endpoint.request.parse({
      params: { ...matchPath(endpoint, pathname)?.groups },
      query: Object.fromEntries(searchParams),
      body: body && JSON.parse(String(body)),
    });
    this.receivedRequests.push({ endpoint, request });
    try {
      const uid = new Headers(headers).get('Authorization')?.replace('Bearer ', '') ?? '';
      return Response.json(await handler({ ...request, uid }));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return Response.json({ code: error.code, message: error.message }, { status: error.status });
    }
  }

  private loadStorefront() {
    const sectionsByItemId = new Map(this.items.map((item) => [item.id, listSections(item)]));
    const catalog = { index: new CatalogIndex(this.items), sectionsByItemId };
    const storefront = resolveStorefront(createStoredStorefront(this.storefront, catalog), catalog);
    return { definition: this.storefront, storefront };
  }
}
