import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../shared/theme';
import { Card, RowContent, type RowContentProps } from '../../shared/ui';

/** `children` are the document's actions. */
export function DocumentCard({
  children,
  ...rowProps
}: PropsWithChildren<RowContentProps>): ReactElement {
  return (
    <Card style={[styles.card, children ? styles.withActions : null]}>
      <RowContent {...rowProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  withActions: { paddingBottom: spacing.lg },
});
