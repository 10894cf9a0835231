import { recordSchemas, recordTypes } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { PhotoUsesService } from '../../media/application/photo-uses.service';
import { RecordsService } from './records.service';

const typesWithPhotos = recordTypes.filter((type) => 'photoKeys' in recordSchemas[type].shape);
const keysIn = (data: object | null) => (data as { photoKeys?: string[] } | null)?.photoKeys ?? [];

/** Keeps the photos of any record with `photoKeys`, for its owner alone, as long as it names them. */
@Injectable()
export class RecordPhotos {
  constructor(records: RecordsService, photoUses: PhotoUsesService) {
    records.onChange(typesWithPhotos, async (transaction, ownerId, changes) => {
      const uses = changes
        .filter(({ before, data }) => keysIn(before).join() !== keysIn(data).join())
        .map(({ type, id, data }) => ({
          holder: { type, id },
          keys: keysIn(data),
          audience: 'owner' as const,
        }));
      if (uses.length > 0) await photoUses.attach(transaction, ownerId, uses);
    });
  }
}
