import type { CalendarDate } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { CalendarPicker } from './CalendarPicker';
import { Sheet, type SheetProps } from './Sheet';

interface DateSheetProps extends SheetProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Selects any date with one tap, then closes. `children` render above the calendar. */
export function DateSheet({ value, onChange, children, ...props }: DateSheetProps): ReactElement {
  const selectDate = (date: CalendarDate): void => {
    onChange(date);
    props.onClose();
  };
  return (
    <Sheet {...props}>
      {children}
      <CalendarPicker value={value} onChange={selectDate} />
    </Sheet>
  );
}
