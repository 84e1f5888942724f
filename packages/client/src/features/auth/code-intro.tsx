import type { AddressInput } from '@turnout/domain/auth/credentials.ts';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@turnout/domain/auth/policy.ts';
import type { ReactElement } from 'react';
import { Intro } from '../../ui/layout/intro.tsx';
import { Text } from '../../ui/text.tsx';

/** Says where a one-time code was sent. */
export function CodeIntro({ address }: { address: AddressInput }): ReactElement {
  return (
    <Intro title={address.email ? 'Check your e-mail' : 'Check your messages'}>
      We sent a {CODE_LENGTH}-digit code to{' '}
      <Text variant="bodyStrong">{address.email ?? address.phone}</Text>. It works for{' '}
      {CODE_LIFETIME_MINUTES} minutes.
    </Intro>
  );
}
