import type { ReactElement } from 'react';
import { Section, SegmentedControl } from '../../shared/ui';
import { useSetting } from '../common/useSetting';
import { APPEARANCE_SETTING } from './appearanceSetting';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection(): ReactElement {
  const [appearance, setAppearance] = useSetting(APPEARANCE_SETTING);
  return (
    <Section label="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={setAppearance}
      />
    </Section>
  );
}
