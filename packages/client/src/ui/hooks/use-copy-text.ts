import { setStringAsync } from 'expo-clipboard';
import { useToast } from '../overlay/toast.tsx';
import { useAction } from './use-action.ts';

/** Returns a press handler that copies `text` to the clipboard. */
export function useCopyText(text: string): () => void {
  const showToast = useToast();
  return useAction(async () => {
    if (await setStringAsync(text)) showToast('Copied');
  }).onPress;
}
