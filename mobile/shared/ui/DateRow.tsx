import { formatDate, type CalendarDate } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { DateSheet } from './DateSheet';
import { ListRow } from './ListRow';

interface DateRowProps {
  title: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** A form row that shows a date and opens a calendar. */
export function DateRow(props: DateRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={props.title}
        icon="calendar"
        tint="violet"
        value={formatDate(props.value, 'monthDayYear')}
        onPress={() => setIsSheetOpen(true)}
      />
      <DateSheet {...props} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
