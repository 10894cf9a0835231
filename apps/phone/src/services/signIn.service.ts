import {
  codeReplySchema,
  sessionSchema,
  type CodeReply,
  type Session,
  type VerifyRequest,
} from '@caravan/schema';
import { http } from '@/api/http';

export async function askForCode(email: string): Promise<CodeReply> {
  return codeReplySchema.parse((await http.post('/auth/code', { email })).data);
}

export async function redeemCode(request: VerifyRequest): Promise<Session> {
  return sessionSchema.parse((await http.post('/auth/verify', request)).data);
}
