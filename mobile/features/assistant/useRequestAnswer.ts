import {
  calculateTaskProgress,
  getTemplateDayOffset,
  isTaskOpen,
  type AssistantResponse,
  type CalendarDate,
  type Task,
} from '@boxturtle/domain';
import uniq from 'lodash/uniq';
import type { ApiResult } from '../../services/api/apiResult';
import { useApiClient } from '../account/SessionProvider';
import { useTasks } from '../checklist/useTasks';
import { useToday } from '../common/TodayProvider';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { useRefreshEntitlement } from '../premium/EntitlementProvider';

function getRescheduledDueDates(tasks: Task[]): Record<string, CalendarDate> {
  return Object.fromEntries(
    tasks.flatMap(({ template, dayOffset, dueDate }) =>
      template && dayOffset !== getTemplateDayOffset(template) ? [[template.key, dueDate]] : [],
    ),
  );
}

/** Returns a function that sends `text` with the current move's context. */
export function useRequestAnswer(): (text: string) => Promise<ApiResult<AssistantResponse>> {
  const apiClient = useApiClient();
  const refreshEntitlement = useRefreshEntitlement();
  const move = useCurrentMove();
  const today = useToday();
  const movingTasks = useTasks('moving');
  const newHomeTasks = useTasks('newHome');

  return async (text) => {
    if (!apiClient) return { ok: false, failure: { kind: 'unauthorized' } };
    const openTasks = [...movingTasks, ...newHomeTasks].filter(isTaskOpen);
    const request = {
      text,
      type: move.moveType,
      date: move.movingDate,
      percentDone: calculateTaskProgress(movingTasks).percentDone,
      clientDate: today,
      openTaskKeys: uniq(openTasks.flatMap((task) => task.templateKey ?? [])),
      taskDueDates: getRescheduledDueDates(openTasks),
    };
    const result = await apiClient.askAssistant(request);
    const isPremiumRequired =
      !result.ok &&
      result.failure.kind === 'rejected' &&
      result.failure.code === 'premium_required';
    if (!isPremiumRequired) return result;
    // The server has not received the latest purchase or renewal.
    await refreshEntitlement();
    return apiClient.askAssistant(request);
  };
}
