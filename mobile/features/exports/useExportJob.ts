import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useReportError } from '../common/useReportError';
import type { JobContext } from './documents/mapInBatches';

type JobFunction = (context: JobContext) => Promise<void>;

export interface ExportJob {
  /** The `jobId` of the running job. */
  activeJobId: string | undefined;
  /** Undefined until the running job reports progress. */
  percent: number | undefined;
  /** Does nothing while a job runs, because each export deletes the previous export's file. */
  startJob: (jobId: string, runJob: JobFunction) => void;
  cancelJob: () => void;
}

/** Runs one export at a time. Unmounting cancels it; a failure shows a message. */
export function useExportJob(): ExportJob {
  const reportError = useReportError();
  const controllerRef = useRef<AbortController | null>(null);
  const [percent, setPercent] = useState<number>();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ runJob, signal }: { jobId: string; runJob: JobFunction; signal: AbortSignal }) =>
      runJob({ signal, onProgress: setPercent }),
    onError: (error, { signal }) => {
      if (signal.aborted) return;
      reportError(error, 'That didn’t work. Check your phone’s free space and try again.');
    },
    onSettled: () => {
      controllerRef.current = null;
      setPercent(undefined);
    },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    activeJobId: isPending ? variables.jobId : undefined,
    percent,
    startJob: (jobId, runJob) => {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      mutate({ jobId, runJob, signal: controllerRef.current.signal });
    },
    cancelJob: () => controllerRef.current?.abort(),
  };
}
