import { getStarterQuestions } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../shared/theme';
import { MessageView } from '../../shared/ui';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { useDaysLeft } from '../moves/useDaysLeft';
import { QuestionSuggestions, type AskProps } from './QuestionSuggestions';

export function ChatIntroduction(props: AskProps): ReactElement {
  const questions = getStarterQuestions(useCurrentMove().moveType, useDaysLeft());
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <MessageView
        title="What’s on your mind?"
        message="I carry my home everywhere, so I know a thing or two about moving."
      />
      <QuestionSuggestions questions={questions} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
});
