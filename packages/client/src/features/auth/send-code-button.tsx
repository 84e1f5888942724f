import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../ui/controls/button.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { useToast } from '../../ui/overlay/toast.tsx';

interface SendCodeButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'size'> {
  sendCode: () => Promise<void>;
}

export function SendCodeButton({ sendCode, ...props }: SendCodeButtonProps): ReactElement {
  const showToast = useToast();
  const action = useAction(async () => {
    await sendCode();
    showToast('Code sent');
  });
  return <Button variant="plain" {...props} {...action} />;
}
