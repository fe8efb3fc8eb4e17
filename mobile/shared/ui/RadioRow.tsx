import type { ReactElement } from 'react';
import { CheckMark } from './Checkbox';
import { ListRow, type ListRowProps } from './ListRow';

export function RadioRow({
  isSelected,
  ...props
}: ListRowProps & { isSelected: boolean }): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      {...props}
      trailing={props.trailing ?? <CheckMark isChecked={isSelected} />}
    />
  );
}
