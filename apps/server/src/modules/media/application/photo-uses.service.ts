import { Injectable } from '@nestjs/common';
import type { Orm } from '../../../core/database/database';
import { PhotoUsesRepository } from '../infrastructure/photo-uses.repository';
import type { Audience } from '../infrastructure/photos.table';

export type { Audience };

/** Something that shows photos, such as a pitch or a diary entry. */
export interface PhotoHolder {
  type: string;
  id: string;
}

export interface HeldPhotos {
  holder: PhotoHolder;
  keys: readonly string[];
  audience: Audience;
}

const nameOf = ({ type, id }: PhotoHolder) => `${type}:${id}`;

/**
 * How other modules say, inside their own transaction, which photos they use. A photo is seen by
 * the widest audience among its holders, and is swept once it has none.
 */
@Injectable()
export class PhotoUsesService {
  constructor(private readonly uses: PhotoUsesRepository) {}

  /**
   * Replaces the owner's photos on each holder. Keys whose upload is still to come are reserved for
   * the owner, and other people's keys are ignored.
   */
  async attach(tx: Orm, ownerId: string, held: readonly HeldPhotos[]): Promise<void> {
    if (held.length === 0) return;
    const holders = held.map(({ holder }) => nameOf(holder));
    await this.uses.remove(tx, holders, ownerId);

    const wanted = held.flatMap(({ holder, keys, audience }) =>
      keys.map((key) => ({ holder: nameOf(holder), key, audience })),
    );
    if (wanted.length === 0) return;
    const keys = wanted.map(({ key }) => key);
    await this.uses.claim(tx, ownerId, keys);
    await this.uses.add(tx, ownerId, wanted);
  }

  /** Name the owner where a holder's id is unique only within an account. */
  setAudience(tx: Orm, holder: PhotoHolder, audience: Audience, ownerId?: string): Promise<void> {
    return this.uses.setAudience(tx, nameOf(holder), audience, ownerId);
  }

  /** Lets go of everyone's photos on a holder that is deleted. */
  release(tx: Orm, holder: PhotoHolder): Promise<void> {
    return this.uses.remove(tx, [nameOf(holder)]);
  }

  /** Those of the keys that the owner has uploaded or reserved, in the given order. */
  async keysOwnedBy(tx: Orm, ownerId: string, keys: readonly string[]): Promise<string[]> {
    const owned = await this.uses.ownedAmong(tx, ownerId, [...keys]);
    return keys.filter((key) => owned.has(key));
  }
}
