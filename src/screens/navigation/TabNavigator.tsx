import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectResetCount } from '../../store/persistence/storageStatusSlice';
import { selectSettings, settingsChanged } from '../../store/records/settingsSlice';
import type { TabParamList } from '../../types/navigation';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { LearnScreen } from '../learn/LearnScreen';
import { MaterialsScreen } from '../materials/MaterialsScreen';
import { useOpenIncomingLink } from '../openLink/incomingLinks';
import { ScreenBoundary } from '../recovery/ScreenBoundary';
import { LabScreen, PrismScreen } from '../simulation/SimulationScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** Remounts `children` after "Delete all my data", which discards their typed text. */
function ResetBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary key={useAppSelector(selectResetCount)}>{children}</ScreenBoundary>;
}

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ResetBoundary>{children}</ResetBoundary>;
}

export function TabNavigator(): ReactElement {
  const store = useAppStore();
  const { isShort } = useWindowLayout();
  const [initialTab] = useState(() => selectSettings(store.getState()).lastTab);
  useOpenIncomingLink();
  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      backBehavior="history"
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, tabBarPosition: isShort ? 'left' : 'bottom' }}
      screenListeners={({ route }) => ({
        focus: () => store.dispatch(settingsChanged({ lastTab: route.name })),
      })}
    >
      <Tab.Screen name="Lab" getComponent={() => LabScreen} />
      <Tab.Screen name="Prism" getComponent={() => PrismScreen} />
      <Tab.Screen name="Calculator" getComponent={() => CalculatorScreen} />
      <Tab.Screen name="Materials" getComponent={() => MaterialsScreen} />
      <Tab.Screen name="Learn" getComponent={() => LearnScreen} />
    </Tab.Navigator>
  );
}
