import { requestSecrets } from './sign-in.ts';

export async function deleteAccount(server, user) {
  const { code } = await requestSecrets(server, user.email);
  await user.api.deleteMe({ body: { code } });
}
