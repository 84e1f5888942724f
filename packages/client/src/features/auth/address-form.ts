import {
  emailSchema,
  passwordSchema,
  phoneSchema,
  type AddressInput,
} from '@turnout/domain/auth/credentials.ts';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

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

/** Validates only the fields that `method` and `addressKind` show. */
export function createAddressFormSchema({ method, addressKind }: AddressFormValues): z.ZodType {
  return z.object({
    [addressKind]: addressKind === 'email' ? emailSchema : phoneSchema,
    ...(method === 'password' && { password: passwordSchema }),
  });
}

export function toAddressInput({ addressKind, email, phone }: AddressFormValues): AddressInput {
  if (addressKind === 'email') return { email: emailSchema.parse(email) };
  return { phone: phoneSchema.parse(phone), region: getLocales()[0].regionCode ?? undefined };
}
