import { CommonActions, useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the screen, also when a deep link opened it with no history. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) {
      navigation.goBack();
      return;
    }
    // The `Tabs` route does not exist while the user is signed out.
    const routeNames: string[] = navigation.getState()?.routeNames ?? [];
    const name = routeNames.includes('Tabs') ? 'Tabs' : routeNames[0];
    if (name) navigation.dispatch(CommonActions.reset({ routes: [{ name }] }));
  };
}
