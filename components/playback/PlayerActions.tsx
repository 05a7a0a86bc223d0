import { type ReactElement, useState } from 'react';

import type { Title } from '@/domain/catalog/catalog';
import { usePlaybackRate } from '@/hooks/playback/use-playback';
import { useHighlightSentence } from '@/hooks/playback/use-sentence-highlight';
import { useSleepCountdown, useSleepTimerSetting } from '@/hooks/playback/use-sleep-timer';
import { useSyncMap } from '@/hooks/playback/use-sync-map';
import { formatRate } from '@/services/playback/playback-settings';
import { createAudiobookSource } from '@/services/playback/playback-source';

import { ChaptersSheet } from './ChaptersSheet';
import { SleepTimerSheet } from './SleepTimerSheet';
import { SpeedSheet } from './SpeedSheet';
import { ActionBar, ActionBarItem } from '../ui/ActionBar';
import { Text } from '../ui/Text';

const SHEETS = { speed: SpeedSheet, sleepTimer: SleepTimerSheet, chapters: ChaptersSheet };

function SleepTimerAction({ onPress }: { onPress(): void }): ReactElement {
  const isOff = useSleepTimerSetting() === 'off';
  const label = useSleepCountdown() ?? 'Chapter';
  if (isOff) return <ActionBarItem icon="moon-outline" label="Sleep" aria-label="Sleep timer" onPress={onPress} />;
  return <ActionBarItem isActive icon="moon" label={label} aria-label={`Sleep timer, ${label}`} onPress={onPress} />;
}

interface PlayerActionsProps {
  title: Title;
  onLocked(positionSec: number): void;
}

/** Speed, sleep timer, chapters and Highlight, with their sheets. */
export function PlayerActions({ title, onLocked }: PlayerActionsProps): ReactElement {
  const source = createAudiobookSource(title);
  const rateText = formatRate(usePlaybackRate(source));
  const highlightSentence = useHighlightSentence(title, useSyncMap(title).data);
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];

  return (
    <>
      <ActionBar>
        <ActionBarItem
          label="Speed"
          aria-label={`Speed, ${rateText}`}
          icon={
            <Text variant="heading" allowFontScaling={false}>
              {rateText}
            </Text>
          }
          onPress={() => setSheetName('speed')}
        />
        <SleepTimerAction onPress={() => setSheetName('sleepTimer')} />
        <ActionBarItem icon="list" label="Chapters" onPress={() => setSheetName('chapters')} />
        {title.syncMapKey !== null && (
          <ActionBarItem icon="color-wand-outline" label="Highlight" onPress={highlightSentence} />
        )}
      </ActionBar>
      {OpenSheet && <OpenSheet source={source} onLocked={onLocked} onClose={() => setSheetName(null)} />}
    </>
  );
}
