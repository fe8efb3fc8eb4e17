import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../shared/theme';
import { Icon, ListRow, RowGroup, Section, TOAST_CLEARANCE } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';
import { TabScreenLayout } from '../home/TabScreenLayout';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { usePremiumGuard } from '../premium/usePremiumGuard';
import { MENU_SECTIONS, type MenuEntry } from './menuSections';
import { PremiumStatusCard } from './PremiumStatusCard';
import { SettingsRows } from './SettingsRows';
import { useFeatureLocks } from './useFeatureLocks';

export function MoreScreen(): ReactElement {
  const navigation = useStackNavigation();
  const move = useCurrentMove();
  const isFeatureLocked = useFeatureLocks();
  const { requirePremium } = usePremiumGuard();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const renderEntry = ({ route, feature, ...content }: MenuEntry): ReactElement => {
    const openScreen = (): void => navigation.navigate(route);
    if (!feature || !isFeatureLocked(feature)) {
      return <ListRow key={route} {...content} aria-label={content.title} onPress={openScreen} />;
    }
    return (
      <ListRow
        key={route}
        {...content}
        aria-label={`${content.title}, locked`}
        trailing={<Icon name="lock" size={18} color="warning" />}
        onPress={() => requirePremium(feature, openScreen)}
      />
    );
  };

  return (
    <TabScreenLayout title="More" subtitle={move.name}>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <PremiumStatusCard />
        <SettingsRows />
        {MENU_SECTIONS.map(({ label, entries }) => (
          <Section key={label} label={label}>
            <RowGroup>{entries.map(renderEntry)}</RowGroup>
          </Section>
        ))}
      </ScrollView>
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: GUTTER, paddingBottom: TOAST_CLEARANCE },
});
