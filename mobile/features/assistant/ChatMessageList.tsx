import type { ChatMessage } from '@boxturtle/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../shared/theme';
import { AnswerBubble, TypingIndicator } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';
import type { AskProps } from './QuestionSuggestions';

interface ChatMessageListProps extends AskProps {
  messages: ChatMessage[];
  pendingQuestionId: string | undefined;
  onRetry: (question: ChatMessage) => void;
}

export function ChatMessageList({
  messages,
  pendingQuestionId,
  onRetry,
  canSend,
  onAsk,
}: ChatMessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const lastMessageId = messages.at(-1)?.id;
  useEffect(() => {
    listRef.current?.scrollToEnd();
  }, [lastMessageId, pendingQuestionId]);

  const renderMessage = ({ item }: { item: ChatMessage }): ReactElement =>
    item.role === 'assistant' ? (
      <AnswerBubble text={item.text} canSend={canSend} onAsk={onAsk} />
    ) : (
      <QuestionBubble
        text={item.text}
        hasFailed={item.failed && item.id !== pendingQuestionId}
        canRetry={canSend}
        onRetry={() => onRetry(item)}
      />
    );

  return (
    <FlashList
      ref={listRef}
      data={messages}
      renderItem={renderMessage}
      keyExtractor={(message) => message.id}
      getItemType={(message) => message.role}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: 0.5,
      }}
      ListFooterComponent={pendingQuestionId === undefined ? null : <TypingIndicator />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
});
