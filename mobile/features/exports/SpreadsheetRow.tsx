import type { CsvTable, DecimalSeparator } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { Icon, ListRow, type IconTileProps } from '../../shared/ui';
import { useServices } from '../common/useServices';
import { useDecimalSeparator } from '../costs/useDecimalSeparator';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { formatCsv } from './documents/formatCsv';
import type { ExportJob } from './useExportJob';

interface SpreadsheetRowProps extends IconTileProps {
  /** Also starts the file name. */
  title: string;
  subtitle: string;
  disabled: boolean;
  buildTable: (decimalSeparator: DecimalSeparator) => CsvTable;
  job: ExportJob;
}

export function SpreadsheetRow({
  buildTable,
  job,
  ...rowProps
}: SpreadsheetRowProps): ReactElement {
  const { sharing } = useServices();
  const decimalSeparator = useDecimalSeparator();
  const fileName = `${rowProps.title} - ${useCurrentMove().name}.csv`;

  const shareTable = (): Promise<void> => {
    const text = formatCsv(buildTable(decimalSeparator), decimalSeparator);
    return sharing.shareTextFile({ text, fileName, mimeType: 'text/csv' });
  };

  return (
    <ListRow
      {...rowProps}
      aria-label={`Share spreadsheet: ${rowProps.title}, ${rowProps.subtitle}`}
      trailing={<Icon name="share" size={18} color="accent" />}
      onPress={() => job.startJob(fileName, shareTable)}
    />
  );
}
