import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardsSkeleton } from '@/components/library/CardsSkeleton';
import { FollowUpForm } from '@/components/practice/FollowUpForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useOpenCommitmentSheet } from '@/contexts/CommitmentSheetContext';
import type { Commitment } from '@/domain/practice/commitment';
import { useItemSummaries } from '@/hooks/catalog/use-item-summaries';
import { useDeleteWithUndo } from '@/hooks/sync/use-delete-with-undo';
import { useFirstSync } from '@/hooks/sync/use-first-sync';
import { useRecord } from '@/hooks/sync/use-records';

import { useOpenSource } from '../hooks/use-open-source';
import type { StackScreenProps } from '../navigation/routes';

type Navigation = StackScreenProps<'FollowUp'>['navigation'];

function LoadedFollowUp({ commitment, navigation }: { commitment: Commitment; navigation: Navigation }): ReactElement {
  const { source } = commitment;
  const item = useItemSummaries([source.itemId]).itemById.get(source.itemId);
  const openSheet = useOpenCommitmentSheet();
  const openSource = useOpenSource();
  const deleteWithUndo = useDeleteWithUndo();

  function deleteCommitment(): void {
    navigation.goBack();
    deleteWithUndo(commitment);
  }

  const actions = (
    <>
      <IconButton isAdvancing icon="create-outline" label="Edit commitment" onPress={() => openSheet(commitment)} />
      <IconButton isAdvancing icon="trash-outline" label="Delete commitment" onPress={deleteCommitment} />
    </>
  );

  return (
    <Screen tintColor={item?.coverColor}>
      <ScreenHeader backButton="close" actions={actions} onBack={navigation.goBack} />
      <FollowUpForm
        commitment={commitment}
        item={item}
        onOpenSource={() => openSource(source)}
        onAsk={(question) => navigation.popTo('Tabs', { screen: 'Companion', params: { scope: 'general', question } })}
        onDone={navigation.goBack}
      />
    </Screen>
  );
}

export function FollowUpScreen({ navigation, route }: StackScreenProps<'FollowUp'>): ReactElement {
  const commitment = useRecord('commitment', route.params.commitmentId);
  const firstSync = useFirstSync();
  // After a deletion the screen stays mounted, with `isFocused` false, during its exit animation.
  const isFocused = useIsFocused();
  if (commitment) return <LoadedFollowUp key={commitment.id} commitment={commitment} navigation={navigation} />;

  return (
    <Screen>
      <ScreenHeader backButton="close" onBack={navigation.goBack} />
      <ScrollContent>
        {!firstSync.isDone && (firstSync.failure ? <ErrorState {...firstSync.failure} /> : <CardsSkeleton />)}
        {firstSync.isDone && isFocused && (
          <EmptyState
            icon="flag-outline"
            title="This commitment is gone"
            message="It may have been deleted on another device."
            action={{ label: 'Open your journal', onPress: () => navigation.popTo('Journal') }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
