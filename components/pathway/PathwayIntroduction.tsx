import type { ReactElement } from 'react';

import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function PathwayIntroduction(): ReactElement {
  return (
    <Section title="How it works">
      <ListRow
        icon="compass-outline"
        label="Say where you are"
        description="Your role, your habits and what you want to change."
      />
      <ListRow
        icon="trail-sign-outline"
        label="Get a season"
        description="A few titles and courses in order, each with its reason."
      />
      <ListRow
        icon="footsteps-outline"
        label="Go at your own pace"
        description="Finish or skip a step, and the next one is ready."
      />
    </Section>
  );
}
