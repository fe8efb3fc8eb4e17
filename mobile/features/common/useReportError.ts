import { useShowToast } from '../../shared/ui';

export const SAVE_ERROR_MESSAGE = 'That didn’t save. Check your phone’s free space and try again.';

/** Returns a function that logs `error` and shows `message` to the user. */
export function useReportError(): (error: unknown, message: string) => void {
  const showToast = useShowToast();
  return (error, message) => {
    console.error(error);
    showToast({ message, icon: 'alert-circle' });
  };
}
