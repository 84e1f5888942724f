import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isEnabled`, the screen is removed only if `confirmLeaving` resolves with true. */
export function useLeaveGuard(isEnabled: boolean, confirmLeaving: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
