/** A smaller image is an ornament or an inline symbol. */
const MIN_IMAGE_WIDTH_PX = 120;
const MAX_ZOOM = 3;

export function canEnlargeImage({ width, naturalWidth }: HTMLImageElement): boolean {
  return width >= MIN_IMAGE_WIDTH_PX && naturalWidth > width;
}

export function isImageViewerOpen(): boolean {
  return document.querySelector('dialog') !== null;
}

/** Covers the page with an enlarged copy of a map or a chart, which the member pans. A tap closes it. */
export function openImageViewer({ src, alt, width, height, naturalWidth }: HTMLImageElement): void {
  const zoom = Math.min(MAX_ZOOM, naturalWidth / width);
  const image = Object.assign(new Image(width * zoom, height * zoom), { src, alt });
  const dialog = document.createElement('dialog');
  dialog.append(image);
  dialog.addEventListener('close', () => dialog.remove());
  dialog.addEventListener('click', (event) => {
    event.stopPropagation();
    dialog.close();
  });
  document.body.append(dialog);
  dialog.showModal();
  image.scrollIntoView({ block: 'center', inline: 'center' });
}
