import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../features/common/useServices';
import { useSettingValue } from '../features/common/useSetting';
import { APPEARANCE_SETTING } from '../features/settings/appearanceSetting';
import { ColorSchemeContext } from '../shared/theme';

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { device } = useServices();
  const appearance = useSettingValue(APPEARANCE_SETTING);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    device.setAppearance(appearance);
  }, [device, appearance]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
