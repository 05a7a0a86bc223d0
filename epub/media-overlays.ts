import type { Element } from '@xmldom/xmldom';

import type { EbookChapter } from '@/domain/catalog/catalog';

import type { EpubArchive } from './archive';
import { EpubError } from './epub-error';
import { resolveHref } from './href';
import { findIndexAtOffset } from './offset-search';
import type { PackageDocument } from './package-document';
import type { LinkResolver } from './sections';
import type { TimedRange } from './sentence-timing';
import { findChildren, findElements, readXml } from './xml';

const SEC_BY_METRIC: Record<string, number> = { h: 3600, min: 60, s: 1, ms: 0.001 };
const CLOCK_VALUE_PATTERN = /^(?:npt=)?((?:\d+:){0,2}\d+(?:\.\d+)?)(h|min|s|ms)?$/;

/** Times are seconds in the audio file. `endSec` is `Infinity` for a clip that plays to the end of the file. */
interface OverlayClip extends TimedRange {
  sectionIndex: number;
  audioPath: string;
}

/** Consecutive clips of one section in one audio file. It becomes one audio chapter. */
export interface OverlayChapter {
  name: string;
  audioPath: string;
  clips: OverlayClip[];
}

/** Parses a SMIL clock value: "0:01:02.5", "01:02.5", "62.5", "62.5s" or "62500ms". */
function parseClockValue(value: string, overlayPath: string): number {
  const [, digits, metric = 's'] = CLOCK_VALUE_PATTERN.exec(value.trim()) ?? [];
  if (!digits) throw new EpubError(`"${overlayPath}" has the invalid clock value "${value}"`);
  return digits.split(':').reduce((total, part) => total * 60 + Number(part), 0) * (SEC_BY_METRIC[metric] ?? 1);
}

/** Returns null for a pair that has no audio, or whose text is not in the book. */
function parseClip(pair: Element, overlayPath: string, resolveLink: LinkResolver): OverlayClip | null {
  const [audio] = findChildren(pair, 'audio');
  const target = resolveHref(findChildren(pair, 'text')[0]?.getAttribute('src') ?? '', overlayPath);
  const location = resolveLink(target);
  if (!audio || !location) return null;
  if (target.fragment && location.element.getAttribute('id') !== target.fragment) return null;

  const clipEnd = audio.getAttribute('clipEnd');
  return {
    sectionIndex: location.section.index,
    startOffset: location.startOffset,
    endOffset: location.endOffset,
    audioPath: resolveHref(audio.getAttribute('src') ?? '', overlayPath).path,
    startSec: parseClockValue(audio.getAttribute('clipBegin') ?? '0', overlayPath),
    endSec: clipEnd ? parseClockValue(clipEnd, overlayPath) : Infinity,
  };
}

export async function readOverlayClips(
  archive: EpubArchive,
  { manifest, spine }: PackageDocument,
  resolveLink: LinkResolver,
): Promise<OverlayClip[]> {
  const overlayIds = new Set(spine.map((item) => item.element.getAttribute('media-overlay')));
  const overlays = [...overlayIds].flatMap((id) => manifest.find((item) => item.id === id) ?? []);
  const clipLists: OverlayClip[][] = [];
  for (const { path } of overlays) {
    const pairs = findElements(await readXml(archive, path), 'par');
    clipLists.push(pairs.flatMap((pair) => parseClip(pair, path, resolveLink) ?? []));
  }
  return clipLists.flat();
}

export function groupOverlayClips(clips: readonly OverlayClip[], chapters: readonly EbookChapter[]): OverlayChapter[] {
  const groups: OverlayChapter[] = [];
  for (const clip of clips) {
    const group = groups.at(-1);
    if (group?.audioPath === clip.audioPath && group.clips[0]?.sectionIndex === clip.sectionIndex) {
      group.clips.push(clip);
    } else {
      const name = chapters[findIndexAtOffset(chapters, clip.startOffset)]?.name ?? '';
      groups.push({ name, audioPath: clip.audioPath, clips: [clip] });
    }
  }
  return groups;
}
