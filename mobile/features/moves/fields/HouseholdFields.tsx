import {
  isTenureEditable,
  resolveHousehold,
  type Household,
  type MoveType,
} from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { RowGroup, Section, SegmentedControl, SwitchRow } from '../../../shared/ui';

interface HouseholdFieldsProps {
  moveType: MoveType;
  value: Household;
  onChange: (changedFields: Partial<Household>) => void;
}

const TENURE_FIELDS = [
  { name: 'originTenure', label: 'Old home' },
  { name: 'destinationTenure', label: 'New home' },
] as const;

const TENURE_OPTIONS = [
  { value: 'rent', label: 'Rent' },
  { value: 'own', label: 'Own' },
] as const;

export function HouseholdFields({ moveType, value, onChange }: HouseholdFieldsProps): ReactElement {
  const household = resolveHousehold({ ...value, moveType });
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="smile"
          tint="pink"
          title="Kids"
          subtitle="School, records and childcare"
          isOn={household.hasKids}
          onChange={(hasKids) => onChange({ hasKids })}
        />
        <SwitchRow
          icon="heart"
          tint="orange"
          title="Pets"
          subtitle="The vet, tags and the trip"
          isOn={household.hasPets}
          onChange={(hasPets) => onChange({ hasPets })}
        />
        <SwitchRow
          icon="navigation"
          tint="blue"
          title="A car"
          subtitle="Registration and insurance"
          isOn={household.hasVehicle}
          onChange={(hasVehicle) => onChange({ hasVehicle })}
        />
        <SwitchRow
          icon="truck"
          tint="green"
          title={moveType === 'military' ? 'Government-arranged move' : 'Hiring movers'}
          subtitle="Turn off if you’re moving yourself"
          isOn={household.hiresMovers}
          onChange={(hiresMovers) => onChange({ hiresMovers })}
        />
      </RowGroup>
      {isTenureEditable(moveType) && (
        <View style={styles.tenures}>
          {TENURE_FIELDS.map(({ name, label }) => (
            <View key={name} style={styles.tenure}>
              <Section label={label}>
                <SegmentedControl
                  label={label}
                  options={TENURE_OPTIONS}
                  value={household[name]}
                  onChange={(tenure) => onChange({ [name]: tenure })}
                />
              </Section>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tenures: { flexDirection: 'row', gap: spacing.md },
  tenure: { flex: 1 },
});
