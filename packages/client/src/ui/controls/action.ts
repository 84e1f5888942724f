/** A button that a primitive draws in its own style. */
export interface Action {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}
