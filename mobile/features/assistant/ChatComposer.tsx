import { countCharacters, getLengthError, MAX_QUESTION_LENGTH } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../shared/theme';
import { IconButton, TextField } from '../../shared/ui';
import { useSetting } from '../common/useSetting';
import { useCurrentMove } from '../moves/MoveSelectionProvider';

interface ChatComposerProps {
  canSend: boolean;
  onSend: (text: string, clearDraft: () => void) => void;
}

const COUNTER_THRESHOLD = 900;

export function ChatComposer({ canSend, onSend }: ChatComposerProps): ReactElement {
  const move = useCurrentMove();
  const [draft, setDraft] = useSetting({ key: `assistantDraft:${move.id}`, defaultValue: '' });
  const text = draft.trim();
  const characterCount = countCharacters(text);
  const lengthError = getLengthError(text, MAX_QUESTION_LENGTH);
  const isSendEnabled = canSend && text !== '' && lengthError === undefined;

  const sendDraft = (): void => {
    if (isSendEnabled) onSend(text, () => setDraft(''));
  };

  return (
    <TextField
      label="Your question"
      isLabelHidden
      placeholder="Ask about your move"
      multiline
      returnKeyType="send"
      submitBehavior="submit"
      value={draft}
      onChangeText={setDraft}
      onSubmitEditing={sendDraft}
      error={lengthError}
      hint={
        characterCount >= COUNTER_THRESHOLD
          ? `${MAX_QUESTION_LENGTH - characterCount} characters left`
          : undefined
      }
      style={styles.input}
      trailing={
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="filled"
          disabled={!isSendEnabled}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, maxHeight: 128 },
  sendButton: { marginVertical: spacing.xs, marginRight: -spacing.xs },
});
