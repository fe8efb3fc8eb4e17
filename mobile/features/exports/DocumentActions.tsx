import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PrintDocument } from '../../services/printing/printing';
import { spacing } from '../../shared/theme';
import { Button } from '../../shared/ui';
import { useServices } from '../common/useServices';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import type { JobContext } from './documents/mapInBatches';
import { ExportProgress } from './ExportProgress';
import type { ExportJob } from './useExportJob';

const BUTTON_STYLES = {
  footer: { size: 'regular', printVariant: 'primary', shareVariant: 'secondary' },
  card: { size: 'compact', printVariant: 'secondary', shareVariant: 'tonal' },
} as const;

interface DocumentActionsProps {
  /** Starts the file name and identifies the buttons to screen readers. */
  documentName: string;
  buildDocument: (context: JobContext) => PrintDocument | Promise<PrintDocument>;
  job: ExportJob;
  variant: keyof typeof BUTTON_STYLES;
}

/** The Share and Print buttons of one document, or its progress while it is being built. */
export function DocumentActions({
  documentName,
  buildDocument,
  job,
  variant,
}: DocumentActionsProps): ReactElement {
  const { printing } = useServices();
  const fileName = `${documentName} - ${useCurrentMove().name}.pdf`;
  const { size, printVariant, shareVariant } = BUTTON_STYLES[variant];
  const shareJobId = `share:${documentName}`;
  const printJobId = `print:${documentName}`;
  const isSharing = job.activeJobId === shareJobId;
  const isPrinting = job.activeJobId === printJobId;

  const shareDocument = async (context: JobContext): Promise<void> =>
    printing.sharePdf(await buildDocument(context), fileName);
  const printDocument = async (context: JobContext): Promise<void> =>
    printing.printDocument(await buildDocument(context));

  if ((isSharing || isPrinting) && job.percent !== undefined) {
    return <ExportProgress percent={job.percent} onCancel={job.cancelJob} />;
  }
  return (
    <View style={styles.row}>
      <Button
        label="Share PDF"
        aria-label={`Share PDF: ${documentName}`}
        icon="share"
        variant={shareVariant}
        size={size}
        isLoading={isSharing}
        onPress={() => job.startJob(shareJobId, shareDocument)}
        style={styles.button}
      />
      <Button
        label="Print"
        aria-label={`Print: ${documentName}`}
        icon="printer"
        variant={printVariant}
        size={size}
        isLoading={isPrinting}
        onPress={() => job.startJob(printJobId, printDocument)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
