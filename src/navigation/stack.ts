import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { StackParamList } from './routes';

export const Stack = createNativeStackNavigator<StackParamList>();

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
};

/** Returns the stack's typed navigation object. It works in a tab too, whose actions bubble to the stack. */
export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
