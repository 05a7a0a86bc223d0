import type { ReactElement } from 'react';

import { getSituationGroup } from '@/constants/situation-groups';
import type { Reply } from '@/domain/companion/companion';

import { ActionChips } from './ActionChips';
import { ChipGroup } from './ChipGroup';
import type { ReplyActions } from './reply-actions';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Stack';

interface NextStepsProps {
  question: string;
  reply: Reply;
  actions: ReplyActions;
}

/** The follow-up prompts of the newest `reply`. */
export function NextSteps({ question, reply, actions: { onAsk, onAskLibrary } }: NextStepsProps): ReactElement {
  const nearbySituations = reply.kind === 'not-found' ? reply.alternatives : [];
  return (
    <Column gap="lg">
      {reply.hasGeneralAnswer && (
        <Button icon="library-outline" label="Ask the whole library" onPress={() => onAskLibrary(question)} />
      )}
      {nearbySituations.length > 0 ? (
        <ChipGroup label="Nearby situations">
          {nearbySituations.map((prompt) => (
            <Chip
              key={prompt.situationId}
              icon={getSituationGroup(prompt.group).icon}
              label={prompt.text}
              onPress={() => onAsk(prompt)}
            />
          ))}
        </ChipGroup>
      ) : (
        <ChipGroup>
          {reply.followUps.map((prompt) => (
            <Chip key={prompt.text} label={prompt.text} onPress={() => onAsk(prompt)} />
          ))}
          <ActionChips lastQuestion={question} onAsk={onAsk} />
        </ChipGroup>
      )}
    </Column>
  );
}
