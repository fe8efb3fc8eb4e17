import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tint } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Red also colors the title, for a destructive action. */
  tint?: Tint;
  value?: string;
  trailing?: ReactNode;
}

/** A row that is not a control. */
export function RowContent({
  title,
  subtitle,
  icon,
  tint = 'green',
  value,
  trailing,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tint={tint} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant="rowTitle" color={tint === 'red' ? 'danger' : 'onSurface'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="onSurfaceVariant">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="onSurfaceVariant" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

export type ListRowProps = RowContentProps & Omit<TouchableProps, 'children'>;

/** A pressable row. `trailing` defaults to a chevron; pass null for none. */
export function ListRow({
  title,
  subtitle,
  icon,
  tint,
  value,
  trailing,
  ...props
}: ListRowProps): ReactElement {
  const chevron = <Icon name="chevron-right" size={18} color="onSurfaceVariant" />;
  return (
    <Touchable aria-label={[title, value, subtitle].filter(Boolean).join(', ')} {...props}>
      <RowContent
        {...{ title, subtitle, icon, tint, value }}
        trailing={trailing === undefined ? chevron : trailing}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
