import { type ReaderCommand, readerCommandSchema, type ReaderEvent } from '@/domain/reader/reader-protocol';

declare global {
  interface Window {
    /** Provided by the view that hosts the page. */
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postEvent(event: ReaderEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function postFailure(error: unknown): void {
  postEvent({ type: 'pageFailed', message: String(error) });
}

export function listenForCommands(handleCommand: (command: ReaderCommand) => Promise<void>): void {
  // Android dispatches on `document` without bubbling and iOS on `window`. A capturing listener receives both.
  window.addEventListener(
    'message',
    ({ data }) => void handleCommand(readerCommandSchema.parse(JSON.parse(data))).catch(postFailure),
    { capture: true },
  );
}

/** `Uint8Array.fromBase64` needs iOS 18.2. */
export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
