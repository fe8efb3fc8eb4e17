import { getDefaultPaperSize, type PaperSize } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import type { Setting } from '../../services/settings/settingsStore';
import { SegmentedControl } from '../../shared/ui';
import { useServices } from '../common/useServices';
import { useSetting, useSettingValue } from '../common/useSetting';

/** Null follows the device's region. */
const PAPER_SIZE_SETTING: Setting<PaperSize | null> = {
  key: 'print.paperSize',
  defaultValue: null,
};

const PAPER_SIZE_OPTIONS = [
  { value: 'letter', label: 'US Letter' },
  { value: 'a4', label: 'A4' },
] as const;

export function usePaperSize(): PaperSize {
  const { device } = useServices();
  return useSettingValue(PAPER_SIZE_SETTING) ?? getDefaultPaperSize(device.getLocale().regionCode);
}

export function PaperSizeControl(): ReactElement {
  const paperSize = usePaperSize();
  const [, setPaperSize] = useSetting(PAPER_SIZE_SETTING);
  return (
    <SegmentedControl
      label="Paper size"
      options={PAPER_SIZE_OPTIONS}
      value={paperSize}
      onChange={setPaperSize}
    />
  );
}
