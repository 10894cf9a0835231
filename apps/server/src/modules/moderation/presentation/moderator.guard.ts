import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Refusal } from '../../../core/errors/refusal';
import type { SignedInRequest } from '../../../core/http/caller';

const notAModerator = new Refusal(403, {
  en: 'Only moderators can do this.',
  de: 'Das kann nur die Moderation.',
});

@Injectable()
export class ModeratorGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    if (!context.switchToHttp().getRequest<SignedInRequest>().caller.isModerator)
      throw notAModerator;
    return true;
  }
}
