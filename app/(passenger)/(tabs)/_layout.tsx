import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/app/TabBar';
import { TabScene } from '@/components/core/TabScene';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
