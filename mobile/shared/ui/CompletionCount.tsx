import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';

interface CompletionCountProps extends Pick<TextProps, 'maxFontSizeMultiplier'> {
  doneCount: number;
  totalCount: number;
}

/** Renders, for example, "3 of 8" in a heading row, after an icon when the counts are equal. */
export function CompletionCount({
  doneCount,
  totalCount,
  ...textProps
}: CompletionCountProps): ReactElement {
  const isComplete = doneCount === totalCount;
  const color = isComplete ? 'accent' : 'onSurfaceVariant';

  return (
    <>
      {isComplete && <Icon name="award" size={16} color={color} />}
      <Text variant="label" weight="semibold" color={color} isTabular {...textProps}>
        {doneCount} of {totalCount}
      </Text>
    </>
  );
}
