import type { ReactElement } from 'react';

import { LEARNING_PATH_QUESTION, type Prompt, TAKEAWAYS_QUESTION } from '@/domain/companion/companion';

import { Chip } from '../ui/Chip';

const ACTIONS = [
  { text: TAKEAWAYS_QUESTION, icon: 'bulb-outline' },
  { text: LEARNING_PATH_QUESTION, icon: 'trail-sign-outline' },
] as const;

interface ActionChipsProps {
  /** The action with this text is omitted. */
  lastQuestion?: string;
  onAsk(prompt: Prompt): void;
}

export function ActionChips({ lastQuestion, onAsk }: ActionChipsProps): ReactElement[] {
  return ACTIONS.filter(({ text }) => text !== lastQuestion).map(({ text, icon }) => (
    <Chip key={text} icon={icon} label={text} onPress={() => onAsk({ text })} />
  ));
}
