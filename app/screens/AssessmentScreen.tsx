import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { QuestionView } from '@/components/pathway/QuestionView';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Entrance } from '@/components/ui/Entrance';
import { ErrorText } from '@/components/ui/ErrorText';
import { FixedContent } from '@/components/ui/FixedContent';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { QUESTIONS } from '@/domain/pathway/assessment-questions';
import { useAndroidBack } from '@/hooks/device/use-android-back';
import { useAssessmentSteps, useAssessmentSubmission } from '@/hooks/pathway/use-assessment';
import { useCurrentPathway } from '@/hooks/pathway/use-pathway';
import { getErrorMessage } from '@/services/api/error-messages';

import type { StackScreenProps } from '../navigation/routes';

const MESSAGE_BY_CODE = {
  catalog_finished: 'You’ve finished everything in the library. Your answers are saved for when new titles arrive.',
  rules_not_published: 'Pathways aren’t ready yet. Your answers are saved, so try again soon.',
};

function AssessmentForm({ navigation }: StackScreenProps<'Assessment'>): ReactElement {
  const { question, questionIndex, value, isResumed, setValue, setQuestionIndex, restartAssessment } =
    useAssessmentSteps();
  const { isSubmitting, error, submitAssessment } = useAssessmentSubmission(() =>
    navigation.popTo('Tabs', { screen: 'Pathway' }),
  );
  const currentPathway = useCurrentPathway();
  const [isConfirming, setIsConfirming] = useState(false);
  const isLastQuestion = questionIndex === QUESTIONS.length - 1;

  function goBack(): void {
    if (questionIndex === 0) navigation.goBack();
    else setQuestionIndex(questionIndex - 1);
  }

  function goForward(): void {
    if (value !== undefined) setValue(value);
    if (!isLastQuestion) setQuestionIndex(questionIndex + 1);
    else if (currentPathway) setIsConfirming(true);
    else submitAssessment();
  }

  function confirmReplacement(): void {
    setIsConfirming(false);
    submitAssessment();
  }

  useAndroidBack(useIsFocused(), goBack);

  return (
    <Screen isForm>
      <ScreenHeader
        onBack={goBack}
        actions={
          <>
            <Text isCompact variant="caption" color="secondaryText">
              {questionIndex + 1} of {QUESTIONS.length}
            </Text>
            <IconButton icon="close" label="Finish later" variant="plain" onPress={navigation.goBack} />
          </>
        }
      >
        <ProgressBar label="Assessment progress" percent={((questionIndex + 1) / QUESTIONS.length) * 100} />
      </ScreenHeader>
      <ScrollContent key={question.id} gap="none">
        {isResumed && (
          <Banner
            tone="accent"
            icon="time-outline"
            title="Welcome back"
            message="Your earlier answers are kept."
            action={{ label: 'Start over', isAdvancing: true, onPress: restartAssessment }}
          />
        )}
        <Entrance style={styles.question}>
          <QuestionView question={question} value={value} onChange={setValue} />
        </Entrance>
      </ScrollContent>
      <FixedContent>
        <ErrorText message={error && getErrorMessage(error, MESSAGE_BY_CODE)} />
        <Button
          isAdvancing
          label={isLastQuestion ? 'See my pathway' : 'Continue'}
          disabled={value === undefined}
          isLoading={isSubmitting}
          onPress={goForward}
        />
      </FixedContent>

      {isConfirming && (
        <Dialog
          title="Start a new season?"
          message={`${currentPathway?.seasonName} moves to your past seasons. Your progress stays as it is.`}
          action={{ label: 'Start new season', onPress: confirmReplacement }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function AssessmentScreen(props: StackScreenProps<'Assessment'>): ReactElement {
  // `key` resets the question index when `uid` changes, because each account has its own draft.
  return <AssessmentForm key={useServices().uid} {...props} />;
}

const styles = StyleSheet.create({ question: { paddingTop: SPACING.lg } });
