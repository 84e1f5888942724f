import type { AddressInput } from '@turnout/domain/auth/credentials.ts';
import { getLocales } from 'expo-localization';

export interface AddressFormValues {
  /** `reset` is a sign-in by code that also sets a new password. */
  method: 'code' | 'password' | 'reset';
  addressKind: 'email' | 'phone';
  email: string;
  phone: string;
  password: string;
}

export const EMPTY_ADDRESS_FORM: AddressFormValues = {
  method: 'code',
  addressKind: 'email',
  email: '',
  phone: '',
  password: '',
};

/** The server validates it, which keeps the schemas out of a browser's first load. */
export function toAddressInput({ addressKind, email, phone }: AddressFormValues): AddressInput {
  if (addressKind === 'email') return { email: email.trim() };
  return { phone: phone.trim(), region: getLocales()[0].regionCode ?? undefined };
}
