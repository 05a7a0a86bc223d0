import { serve } from '@hono/node-server';
import type { Hono } from 'hono';

export function serveApp(app: Hono, hostname: string, port: number): void {
  serve({ fetch: app.fetch, hostname, port, overrideGlobalObjects: false });
}
