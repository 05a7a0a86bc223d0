import type { ComponentType, Ref } from 'react';

export interface ReaderViewHandle {
  postMessage(message: string): void;
}

export interface ReaderViewProps {
  ref: Ref<ReaderViewHandle>;
  /** The page. It posts messages through `window.ReactNativeWebView`. */
  html: string;
  onMessage(message: string): void;
}

/** Hosts the Reader's page. After the system kills the page, the view loads it again. */
export type ReaderView = ComponentType<ReaderViewProps>;
