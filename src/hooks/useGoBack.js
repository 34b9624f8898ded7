import { useNavigation } from '@react-navigation/native';

/** Goes back only from the screen in front, so that a second tap cannot close another. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}
