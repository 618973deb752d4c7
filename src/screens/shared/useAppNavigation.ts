import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { RootStackParamList } from '../../types/navigation';

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type AppNavigation = StackNavigationProp<RootStackParamList>;

export const useAppNavigation = useNavigation<AppNavigation>;
