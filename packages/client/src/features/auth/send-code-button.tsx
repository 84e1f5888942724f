import { useMutation } from '@tanstack/react-query';
import type { AddressInput } from '@turnout/domain/auth/credentials.ts';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../ui/button.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';
import { useRequestCode } from './requests.ts';

interface SendCodeButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'size'> {
  address: AddressInput;
  onSent?: () => void;
}

export function SendCodeButton({ address, onSent, ...props }: SendCodeButtonProps): ReactElement {
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: useRequestCode(),
    networkMode: 'always',
    onSuccess: () => {
      showToast('Code sent');
      onSent?.();
    },
    onError: (error) => showToast(error.message, 'error'),
  });
  return <Button variant="plain" {...props} isBusy={isPending} onPress={() => mutate(address)} />;
}
