import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from '../features/common/useServices';
import { SettingsStoreContext } from '../features/common/useSetting';
import { openSettingsStore, type SettingsStore } from '../services/settings/settingsStore';

const FONTS = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  Outfit_700Bold,
  ...Feather.font,
};

/** Renders `children` once the fonts and the device settings have loaded. */
export function StartupProvider({ children }: PropsWithChildren): ReactElement | null {
  const { settingsStorage } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [settingsStore, setSettingsStore] = useState<SettingsStore | null>(null);

  useEffect(() => {
    Promise.all([openSettingsStore(settingsStorage), loadFonts(FONTS)]).then(
      ([store]) => setSettingsStore(store),
      showBoundary,
    );
  }, [settingsStorage, showBoundary]);

  if (!settingsStore) return null;
  return <SettingsStoreContext value={settingsStore}>{children}</SettingsStoreContext>;
}
