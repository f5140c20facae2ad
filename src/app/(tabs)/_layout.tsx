import { Tabs } from 'expo-router/js-tabs';

import { useWindowClass } from '@/components/use-window-class';
import { StaffUserBoundary } from '@/features/auth/staff-user-boundary';
import { useRouteAccess } from '@/features/shell/route-access';
import { TabBar } from '@/features/shell/tab-bar';

export default function TabsLayout() {
  const { isAdmin } = useRouteAccess();
  const isSidebar = useWindowClass() === 'desktop';
  return (
    <StaffUserBoundary>
      <Tabs
        // The navigator renders a `left` bar first in a row, so it sits at the start in either direction.
        screenOptions={{ headerShown: false, tabBarPosition: isSidebar ? 'left' : 'bottom' }}
        tabBar={(props) => <TabBar {...props} isSidebar={isSidebar} />}
      >
        <Tabs.Screen name="queue" />
        <Tabs.Screen name="history" />
        <Tabs.Protected guard={isAdmin}>
          <Tabs.Screen name="reports" />
          <Tabs.Screen name="manage" />
        </Tabs.Protected>
        <Tabs.Screen name="account" />
      </Tabs>
    </StaffUserBoundary>
  );
}
