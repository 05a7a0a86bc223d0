import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { type RequestOptions, sendEndpointRequest } from '@/domain/api/endpoint-request';
import { courseSchema, type Title, titleSchema } from '@/domain/catalog/catalog';
import { getItemEndpoint } from '@/domain/catalog/catalog-endpoints';
import { listIdeasEndpoint } from '@/domain/guide/guide-endpoints';
import { createMediaUrlEndpoint } from '@/domain/media/media';
import { type SyncMap, syncMapSchema } from '@/domain/media/timed-text';
import { QUESTIONS } from '@/domain/pathway/assessment-questions';
import type { Pathway } from '@/domain/pathway/pathway';
import { scoreAssessmentEndpoint } from '@/domain/pathway/pathway-endpoints';
import type { Commitment } from '@/domain/practice/commitment';
import type { Version } from '@/domain/sync/record-envelope';
import { buildProgressId, type MemberRecord, type Progress } from '@/domain/sync/records';
import { syncEndpoint } from '@/domain/sync/sync';
import { convertToChapterPosition } from '@/services/playback/audio-position';
import {
  convertToLocation,
  createAudiobookSource,
  createLessonSource,
  type PlaybackSource,
} from '@/services/playback/playback-source';
import { suggestFromIdea } from '@/services/practice/suggestions';
import { getLocalDate, shiftDate } from '@/services/progress/local-date';
import { calculateNextSchedule } from '@/services/review/schedule';

import { COMMITMENTS, DAILY_MINUTES, DUE_CARD_IDS, HIGHLIGHTS, SAVED_ITEM_IDS, SEASONS } from './sample-history';
import { getDevUrls } from '../addresses';

function createVersion(daysAgo: number): Version {
  return { updatedAt: Date.now() - daysAgo * millisecondsInDay - millisecondsInHour, deviceId: 'seed' };
}

function createDeletableVersion(daysAgo: number): Version & { createdAt: number; deletedAt: null } {
  const version = createVersion(daysAgo);
  return { ...version, createdAt: version.updatedAt, deletedAt: null };
}

function buildProgress(source: PlaybackSource, percent: number, daysAgo: number): Progress {
  const version = createVersion(daysAgo);
  const completed = percent === 100;
  return {
    ...version,
    ...convertToLocation(source, (source.durationSec * percent) / 100),
    kind: 'progress',
    id: buildProgressId(source.itemType, source.itemId),
    percent,
    completed,
    completedAt: completed ? version.updatedAt : null,
  };
}

function buildSessions(itemId: string): MemberRecord[] {
  return DAILY_MINUTES.map((minutes, daysAgo) => {
    const version = createVersion(daysAgo);
    const localDate = shiftDate(getLocalDate(Date.now()), -daysAgo);
    return {
      ...version,
      kind: 'session',
      id: localDate,
      itemId,
      startedAt: version.updatedAt,
      seconds: minutes * 60,
      localDate,
    };
  });
}

function buildHighlights(title: Title, syncMap: SyncMap): MemberRecord[] {
  return HIGHLIGHTS.map(({ textPrefix, color, note }, index) => {
    const marker = syncMap.find(({ text }) => text.startsWith(textPrefix));
    if (!marker) throw new Error(`no sentence of titleId "${title.id}" starts with "${textPrefix}"`);
    const { chapterIndex } = convertToChapterPosition(title.audioChapters, marker.startSec);
    const passage = {
      titleId: title.id,
      contentVersion: title.contentVersion,
      cfiRange: marker.cfiRange,
      text: marker.text,
    };
    const chapterName = title.audioChapters[chapterIndex]?.name ?? '';
    return {
      ...createDeletableVersion(index),
      ...passage,
      kind: 'highlight',
      id: `sample-${index}`,
      chapterName,
      color,
      note,
    };
  });
}

/** A first Got it makes a card due three days later. */
function buildDueReview(cardId: string): MemberRecord {
  const daysAgo = 3;
  const schedule = calculateNextSchedule(null, 'good', shiftDate(getLocalDate(Date.now()), -daysAgo));
  return { ...createVersion(daysAgo), kind: 'review', id: cardId, schedule, retiredDate: null };
}

async function buildRecords(options: RequestOptions): Promise<MemberRecord[]> {
  const fetchItem = (itemId: string): Promise<unknown> =>
    sendEndpointRequest(getItemEndpoint, { params: { itemId } }, options);
  const currentTitle = titleSchema.parse(await fetchItem('your-first-team'));
  const finishedTitle = titleSchema.parse(await fetchItem('the-quiet-hour'));
  const earlierTitle = titleSchema.parse(await fetchItem('say-the-hard-thing'));
  const course = courseSchema.parse(await fetchItem('feedback-that-lands'));
  const { url } = await sendEndpointRequest(
    createMediaUrlEndpoint,
    { body: { fileKey: currentTitle.syncMapKey ?? '' } },
    options,
  );
  const syncMap = syncMapSchema.parse(await (await fetch(url)).json());

  return [
    buildProgress(createAudiobookSource(currentTitle), 46, 0),
    buildProgress(createAudiobookSource(finishedTitle), 100, 4),
    buildProgress(createAudiobookSource(earlierTitle), 100, 30),
    ...course.lessons
      .slice(0, 3)
      .map((lesson, index) => buildProgress(createLessonSource(course, lesson), 100, 3 - index)),
    ...buildSessions(currentTitle.id),
    ...buildHighlights(currentTitle, syncMap),
    ...DUE_CARD_IDS.map(buildDueReview),
    ...SAVED_ITEM_IDS.map((id, index): MemberRecord => ({
      ...createDeletableVersion(index),
      kind: 'savedTitle',
      id,
      titleId: id,
    })),
    ...currentTitle.authors.map(({ id, name }): MemberRecord => ({
      ...createDeletableVersion(9),
      kind: 'follow',
      id,
      authorId: id,
      authorName: name,
    })),
  ];
}

async function buildPathway(
  { daysAgo, answerValues }: (typeof SEASONS)[number],
  options: RequestOptions,
): Promise<Pathway> {
  const answers = QUESTIONS.map(({ id }, index) => ({ questionId: id, value: answerValues[index] ?? 0 }));
  const draft = await sendEndpointRequest(scoreAssessmentEndpoint, { body: { answers } }, options);
  const version = createVersion(daysAgo);
  return {
    ...draft,
    ...version,
    assessment: draft.assessment && { ...draft.assessment, takenAt: version.updatedAt },
    createdAt: version.updatedAt,
    kind: 'pathway',
    id: `sample-${daysAgo}`,
    needsConfirmation: false,
    skippedItemIds: [],
    archive: null,
  };
}

async function buildCommitment(
  { itemId, ideaIndex, daysAgo, outcome, note }: (typeof COMMITMENTS)[number],
  options: RequestOptions,
): Promise<Commitment> {
  const item = await sendEndpointRequest(getItemEndpoint, { params: { itemId } }, options);
  const { citations } = await sendEndpointRequest(listIdeasEndpoint, { params: { itemId } }, options);
  const citation = citations.filter(({ idea }) => idea.isKey)[ideaIndex];
  if (!citation) throw new Error(`itemId "${itemId}" has no key idea at ideaIndex ${ideaIndex}`);
  const { source, action } = suggestFromIdea(item, citation);
  return {
    ...createDeletableVersion(daysAgo + 1),
    kind: 'commitment',
    id: `sample-${daysAgo}`,
    source,
    action,
    localDate: shiftDate(getLocalDate(Date.now()), -daysAgo),
    reminderMinute: null,
    promptedDate: null,
    outcome,
    note,
  };
}

/** Gives an account six weeks of learning, highlights, a journal and two seasons, unless it already has records. */
export async function seedHistory(idToken: string): Promise<void> {
  const options = { fetch, baseUrl: getDevUrls().api, idToken };
  const { cursor } = await sendEndpointRequest(syncEndpoint, { body: { cursor: 0, records: [] } }, options);
  if (cursor > 0) return;

  const pathways = await Promise.all(SEASONS.map((season) => buildPathway(season, options)));
  const commitments = await Promise.all(COMMITMENTS.map((commitment) => buildCommitment(commitment, options)));
  const records = [...pathways, ...commitments, ...(await buildRecords(options))];
  const { results } = await sendEndpointRequest(syncEndpoint, { body: { cursor, records } }, options);
  const refusal = results.find(({ status }) => status !== 'merged');
  if (refusal) throw new Error(`the server refused a sample record: ${JSON.stringify(refusal)}`);
}
