import {
  deletedAccountSchema,
  deletionReceiptName,
  userSchema,
  type ProfileChange,
  type User,
} from '@caravan/schema';
import axios from 'axios';
import { v5 } from 'uuid';
import { http } from '@/api/http';

export async function fetchProfile(): Promise<User> {
  return userSchema.parse((await http.get('/me')).data);
}

export async function changeProfile(change: ProfileChange): Promise<User> {
  return userSchema.parse((await http.patch('/me', change)).data);
}

export async function eraseAccount(): Promise<void> {
  // Only the server's own answer counts: a Wi-Fi sign-in page says 200 to anything.
  await http.delete('/me', { timeout: 120_000, validateStatus: (status) => status === 204 });
}

/** Whether a request failed because this very account is deleted, and not for any other 401. */
export function provesDeletionOf(userId: string, error: unknown): boolean {
  if (!axios.isAxiosError(error) || error.response?.status !== 401) return false;
  const reply = deletedAccountSchema.safeParse(error.response.data);
  return reply.data?.deletionReceipt === v5(deletionReceiptName, userId);
}

export async function revokeToken(): Promise<void> {
  await http.post('/auth/sign-out', {});
}
