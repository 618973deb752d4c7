import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useMemo, type ReactElement } from 'react';
import { screensEnabled } from 'react-native-screens';
import { useReduceMotion } from '../../component/hooks/useReduceMotion';
import { useTheme } from '../../component/theme/ThemeProvider';
import { SPACING, TRANSITION_DURATION_MS } from '../../component/theme/tokens';
import type { RootStackParamList } from '../../types/navigation';
import { BenchScreen } from '../bench/BenchScreen';
import { LessonScreen } from '../lesson/LessonScreen';
import { MaterialDetailScreen } from '../materialDetail/MaterialDetailScreen';
import { MaterialEditorScreen } from '../materialEditor/MaterialEditorScreen';
import { MysteryMaterialScreen } from '../mysteryMaterial/MysteryMaterialScreen';
import { OpenLinkScreen } from '../openLink/OpenLinkScreen';
import { PaperViewScreen } from '../paperView/PaperViewScreen';
import { PracticalScreen } from '../practical/PracticalScreen';
import { PracticalListScreen } from '../practicalList/PracticalListScreen';
import { PracticeRoundScreen } from '../practice/PracticeRoundScreen';
import { PresentationScreen } from '../presentation/PresentationScreen';
import { ScreenBoundary } from '../recovery/ScreenBoundary';
import { SavedSetupsScreen } from '../savedSetups/SavedSetupsScreen';
import { SequenceScreen } from '../sequence/SequenceScreen';
import { SequencePresentationScreen } from '../sequencePresentation/SequencePresentationScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TransferScreen } from '../transfer/TransferScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

const TRANSITION = { animation: 'timing', config: { duration: TRANSITION_DURATION_MS } } as const;

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  transitionSpec: { open: TRANSITION, close: TRANSITION },
};

/** Each tab has its own boundary. */
function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return route.name === 'Tabs' ? children : <ScreenBoundary>{children}</ScreenBoundary>;
}

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const reducesMotion = useReduceMotion();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  // Metro inlines imports at their first use, so `getComponent` loads a screen when it first opens.
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        // Without native screens or an animation, the stack detaches a screen with `display: none`.
        // A list there measures its rows as empty, mounts them all and loses its scroll position.
        detachInactiveScreens={screensEnabled()}
        screenLayout={renderScreenLayout}
        screenOptions={
          reducesMotion
            ? { ...SCREEN_OPTIONS, animation: 'none', detachPreviousScreen: false }
            : SCREEN_OPTIONS
        }
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Presentation"
          getComponent={() => PresentationScreen}
          options={{ gestureEnabled: false }}
        />
        {/* A swipe from the edge would take the drag of an object that lies there. */}
        <Stack.Screen
          name="Bench"
          getComponent={() => BenchScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="MysteryMaterial" getComponent={() => MysteryMaterialScreen} />
        <Stack.Screen name="Practical" getComponent={() => PracticalScreen} />
        <Stack.Screen name="PracticalList" getComponent={() => PracticalListScreen} />
        <Stack.Screen name="PaperView" getComponent={() => PaperViewScreen} />
        <Stack.Screen name="SavedSetups" getComponent={() => SavedSetupsScreen} />
        <Stack.Screen name="Sequence" getComponent={() => SequenceScreen} />
        <Stack.Screen
          name="SequencePresentation"
          getComponent={() => SequencePresentationScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="MaterialDetail" getComponent={() => MaterialDetailScreen} />
        <Stack.Screen name="MaterialEditor" getComponent={() => MaterialEditorScreen} />
        {/* The default back-swipe area of iOS covers the left end of a figure's slider. */}
        <Stack.Screen
          name="Lesson"
          getComponent={() => LessonScreen}
          options={{ gestureResponseDistance: SPACING.xl }}
        />
        <Stack.Screen name="PracticeRound" getComponent={() => PracticeRoundScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Transfer" getComponent={() => TransferScreen} />
        <Stack.Screen name="OpenLink" getComponent={() => OpenLinkScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
