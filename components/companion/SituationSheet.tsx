import type { ReactElement } from 'react';

import { getSituationGroup, SITUATION_GROUPS } from '@/constants/situation-groups';
import { formatCount } from '@/domain/common/format';
import type { Prompt, SituationPrompt } from '@/domain/companion/companion';

import { ExpandableCard } from '../ui/ExpandableCard';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { ScrollContent } from '../ui/ScrollContent';
import { Sheet } from '../ui/Sheet';

interface SituationSheetProps {
  situations: readonly SituationPrompt[];
  onAsk(prompt: Prompt): void;
  onClose(): void;
}

/** Every situation that the scope covers, by group. */
export function SituationSheet({ situations, onAsk, onClose }: SituationSheetProps): ReactElement {
  const groups = SITUATION_GROUPS.map((group) => ({
    ...group,
    prompts: situations.filter((situation) => getSituationGroup(situation.group) === group),
  })).filter(({ prompts }) => prompts.length > 0);

  function askAbout(prompt: Prompt): void {
    onClose();
    onAsk(prompt);
  }

  return (
    <Sheet title="Situations" height="full" onClose={onClose}>
      <ScrollContent gap="sm">
        {groups.map(({ id, name, icon, prompts }) => (
          <ExpandableCard
            key={id}
            label={formatCount(prompts.length, 'situation')}
            title={name}
            leading={<IconCircle icon={icon} />}
            isInitiallyExpanded={groups.length === 1}
          >
            {prompts.map((prompt) => (
              <ListRow
                key={prompt.situationId}
                label={prompt.text}
                accessory={<Icon name="arrow-forward" size="sm" color="accent" />}
                onPress={() => askAbout(prompt)}
              />
            ))}
          </ExpandableCard>
        ))}
      </ScrollContent>
    </Sheet>
  );
}
