import type { AddressInput } from '@turnout/domain/auth/credentials.ts';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../ui/button.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useRequestCode } from './requests.ts';

interface SendCodeButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'size'> {
  address: AddressInput;
  onSent?: () => void;
}

export function SendCodeButton({ address, onSent, ...props }: SendCodeButtonProps): ReactElement {
  const showToast = useToast();
  const requestCode = useRequestCode();
  const action = useAction(async () => {
    await requestCode(address);
    showToast('Code sent');
    onSent?.();
  });
  return <Button variant="plain" {...props} {...action} />;
}
