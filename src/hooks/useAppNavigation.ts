import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParamList } from '../types/navigation';

/** The typed stack navigation, from a tab or a stack screen. */
export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}
