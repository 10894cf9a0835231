import { userSchema, type ProfileChange, type User } from '@caravan/schema';
import { z } from 'zod';
import { http } from '../api/http';

export async function fetchProfile(): Promise<User> {
  return userSchema.parse((await http.get('/me')).data);
}

export async function changeProfile(change: ProfileChange): Promise<User> {
  return userSchema.parse((await http.patch('/me', change)).data);
}

export async function fetchExport(): Promise<object> {
  const reply = await http.get('/me/export', { timeout: 180_000 });
  return z.looseObject({ exportedAt: z.string() }).parse(reply.data);
}

export async function eraseAccount(): Promise<void> {
  // Only the server's own answer counts: a Wi-Fi sign-in page says 200 to anything.
  await http.delete('/me', { timeout: 120_000, validateStatus: (status) => status === 204 });
}

export async function revokeToken(): Promise<void> {
  await http.post('/auth/sign-out', {});
}
