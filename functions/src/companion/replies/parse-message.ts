import { type ChapterReference, parseChapterReference } from './chapters';
import { splitWords } from '../language/terms';
import { extractConcepts, hasTopic } from '../retrieval/concepts';

/** What may precede a command: "Thanks! Could you give me a quick …". */
const COMMAND_PREFIX =
  /^\W*((thanks|thank you|ok(ay)?|great|so|and|now|please|(can|could|would) you|(give|show|tell) me|list|what(['’]?s| is| are| were)|I(['’]d| would)? (like|want)|the|an?|my|some|its|his|her|your|(this )?book['’]s|quick(ly)?|brief(ly)?|short|\d|three|five)\b\W*)*/
    .source;
/** A noun is a command only when the message ends with it or goes on to name its subject. */
const NOUN_END = /(?=\W*$|\W+(of|from|on|about|for|in|here|please)\b)/.source;

function createCommandPattern(verbs: RegExp, nouns: RegExp): RegExp {
  return new RegExp(`${COMMAND_PREFIX}((${verbs.source})\\b|(${nouns.source})${NOUN_END})`, 'i');
}

/** The first pattern that matches decides. What it matches is not part of the topic. */
const COMMAND_PATTERNS = [
  [
    'learning-path',
    createCommandPattern(
      /(build|create|design|make|plan|suggest) (me )?(an? |my )?(learning|reading|study) (path(way)?|plan|list)/,
      /(learning|reading|study) (path(way)?|plan|list)/,
    ),
  ],
  [
    'recommendations',
    /\b(should|can|could) I (read|listen to)( next| first)?(?=\W*$| (about|on|to|for|if|as|when|before|after)\b)|\bwhat to read( next)?\b|\b(recommend|suggest)( me)?( an?| some| any)?( good)? (book|title|course|audiobook|reading)s?\b|\b(any|best|good|which|what) (book|title|course)s? (on|about|for|covers?|should I \w+)\b/gi,
  ],
  [
    'takeaways',
    createCommandPattern(
      /what (can|will|would) I learn/,
      /take[- ]?aways|(key|main|big|biggest|core|central|top|most important) (take[- ]?away|idea|point|lesson|message|theme|insight|argument)s?/,
    ),
  ],
  [
    'summary',
    createCommandPattern(
      /summari[sz]e|sum (it |this )?up|recap|tl;?dr|in a nutshell|(about|describe|explain|who wrote) (this|the) (book|course)(?=\W*$)/,
      /summary|overview|gist/,
    ),
  ],
  ['summary', /^what(['’]?s| is)\b(?=( \S+){1,8} about\W*$)/i],
] as const;

const SMALL_TALK_PATTERNS = [
  [
    'greeting',
    /^\W*((hi|hello|hey|hiya|there|good (morning|afternoon|evening)|help|how are you|who are you|what can you do)\b\W*)+$/i,
  ],
  [
    'thanks',
    /^\W*((thanks?|you|thx|cheers|ok(ay)?|great|perfect|cool|nice|brilliant|got it|bye|goodbye|many|a lot|so|very|much|really|that(['’]?s| is| was)?|help(s|ed|ful)|useful|makes sense|will do|I['’]?ll try (it|that))\b\W*)+$/i,
  ],
] as const;

const COMMAND_FILLER_PATTERN =
  /\b(brief(ly)?|quick(ly)?|short|entire|overall|books|course|lesson|titles?|chapter|essay|library|so far|conversation)\b/gi;
const FOLLOW_UP_PATTERN =
  /\b(more|else|another|others?|go on|go deeper|keep going|continue|elaborate|expand|further|details?|how so|how come|what do you mean)\b|\b(that|this|it|why|how|and)\W*$/gi;
/** Before a topic, these words would make the classifier take the message for a follow-up without one. */
const MORE_ABOUT_PATTERN = /^\W*((can|could) you )?((tell me|say) )?more (about|on)\b/i;
const EXAMPLE_PATTERN =
  /\b((give|show)( me)? )?(an? )?((concrete|real|specific) )?(examples?|for instance|story|like what)\b/gi;
const QUOTED_PASSAGE_PATTERN =
  /^\W*(?:tell me more about|more about|explain|what does)?\s*["“](.+)["”](?: mean)?\W*$/is;
const MIN_QUOTED_PASSAGE_WORD_COUNT = 8;
const MAX_SHORT_MESSAGE_WORD_COUNT = 14;

type Command = (typeof COMMAND_PATTERNS)[number][0];
type SmallTalk = (typeof SMALL_TALK_PATTERNS)[number][0];

export interface ParsedMessage {
  /** `more` and `example` continue an earlier message. `passage` asks about text that the member quoted. */
  intent: Command | SmallTalk | 'question' | 'more' | 'example' | 'passage';
  /** The message without the words that state its intent or its chapter. */
  topic: string;
  chapterReference: ChapterReference | null;
}

function parseFollowUp(text: string): 'more' | 'example' | null {
  if (splitWords(text).length > MAX_SHORT_MESSAGE_WORD_COUNT) return null;
  const remainder = text.replace(EXAMPLE_PATTERN, ' ').replace(FOLLOW_UP_PATTERN, ' ');
  if (remainder === text || hasTopic(remainder) || extractConcepts(remainder).length > 1) return null;
  return text.match(EXAMPLE_PATTERN) ? 'example' : 'more';
}

export function parseSmallTalk(text: string): SmallTalk | undefined {
  return SMALL_TALK_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Interprets one message without regard to its thread. */
export function parseMessage(text: string): ParsedMessage {
  const smallTalk = parseSmallTalk(text);
  if (smallTalk) return { intent: smallTalk, topic: '', chapterReference: null };

  const passage = text.match(QUOTED_PASSAGE_PATTERN)?.[1] ?? '';
  if (splitWords(passage).length >= MIN_QUOTED_PASSAGE_WORD_COUNT) {
    return { intent: 'passage', topic: passage, chapterReference: null };
  }

  // In a message longer than this, "part two" or "section 3" is not a chapter reference.
  const chapterReference = splitWords(text).length <= MAX_SHORT_MESSAGE_WORD_COUNT ? parseChapterReference(text) : null;
  const remainder = text.replace(chapterReference?.text ?? '', '').trim();
  for (const [intent, pattern] of COMMAND_PATTERNS) {
    const topic = remainder.replace(pattern, ' ');
    if (topic !== remainder) {
      return { intent, topic: topic.replace(COMMAND_FILLER_PATTERN, ' ').trim(), chapterReference };
    }
  }
  if (chapterReference && !hasTopic(remainder)) return { intent: 'summary', topic: '', chapterReference };

  const followUp = parseFollowUp(text);
  if (followUp) return { intent: followUp, topic: '', chapterReference };
  return { intent: 'question', topic: remainder.replace(MORE_ABOUT_PATTERN, '').trim(), chapterReference };
}
