import { Tabs } from 'expo-router/js-tabs';
import { TabScene } from '@/components/core/TabScene';
import { BottomBar } from './BottomBar';
import { SideRail } from './SideRail';
import { useColumnCount } from '../use-column-count';

/** Sections are tabs, so a phone order in progress survives a look at the queue. */
export function ConsoleTabs() {
  const hasRail = useColumnCount() > 1;
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={() => (hasRail ? <SideRail /> : <BottomBar />)}
    />
  );
}
