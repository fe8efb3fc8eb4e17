import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createId } from '../../services/ids/createId';
import { GUTTER, spacing } from '../../shared/theme';
import { ScreenFrame } from '../../shared/ui';
import { useApiClient } from '../account/SessionProvider';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { ChatComposer } from './ChatComposer';
import { ChatIntroduction } from './ChatIntroduction';
import { ChatMessageList } from './ChatMessageList';
import { ChatNotice } from './ChatNotice';
import { useChat } from './useChat';
import { useIsOnline } from './useIsOnline';

export function AssistantScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const move = useCurrentMove();
  const isOnline = useIsOnline();
  const isSignedIn = useApiClient() !== null;
  const { messages, pendingQuestionId, lastFailure, submitQuestion } = useChat();
  const canSend = isOnline && isSignedIn && pendingQuestionId === undefined;

  const askQuestion = (text: string, onSaved?: () => void): void =>
    submitQuestion({ question: { id: createId(), moveId: move.id, text }, onSaved });

  return (
    <ScreenFrame title="Assistant">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View style={styles.fill}>
          {messages?.length === 0 && <ChatIntroduction canSend={canSend} onAsk={askQuestion} />}
          {messages && messages.length > 0 && (
            <ChatMessageList
              messages={messages}
              pendingQuestionId={pendingQuestionId}
              canSend={canSend}
              onAsk={askQuestion}
              onRetry={(question) => submitQuestion({ question })}
            />
          )}
        </View>
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
          <ChatNotice isOnline={isOnline} lastFailure={lastFailure} />
          <ChatComposer canSend={canSend} onSend={askQuestion} />
        </View>
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: spacing.md },
});
