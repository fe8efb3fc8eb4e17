import { getLengthError, MAX_NOTES_LENGTH, type Task } from '@boxturtle/domain';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { updateTask } from '../../../repositories/taskWrites';
import { useBackgroundEffect } from '../../../shared/hooks/useAppStateEffect';
import { useWrite } from '../../common/useWrite';

const AUTOSAVE_DELAY_MS = 400;

interface TaskNotes {
  text: string;
  /** Defined while `text` cannot be saved. */
  error: string | undefined;
  setText: (text: string) => void;
  flushText: () => void;
}

/** Saves notes after a pause in typing, when the app leaves the foreground, and on unmount. */
export function useTaskNotes(task: Task): TaskNotes {
  const runWrite = useWrite();
  // Null when nothing is unsaved, so that notes arriving by sync are displayed.
  const [draft, setDraft] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const saveNotes = useDebouncedCallback(async (notes: string) => {
    const isSaved = await runWrite((writer) => updateTask(writer, task, { notes }));
    setHasSaveFailed(!isSaved);
    if (isSaved) setDraft((latestDraft) => (latestDraft === notes ? null : latestDraft));
  }, AUTOSAVE_DELAY_MS);

  const flushText = (): void => void saveNotes.flush();
  useBackgroundEffect(flushText);
  useEffect(() => () => void saveNotes.flush(), [saveNotes]);

  const setText = (notes: string): void => {
    setDraft(notes);
    if (!getLengthError(notes, MAX_NOTES_LENGTH)) void saveNotes(notes);
  };

  const text = draft ?? task.notes;
  const saveError = hasSaveFailed ? 'Not saved yet. Keep typing to try again.' : undefined;
  return { text, error: getLengthError(text, MAX_NOTES_LENGTH) ?? saveError, setText, flushText };
}
