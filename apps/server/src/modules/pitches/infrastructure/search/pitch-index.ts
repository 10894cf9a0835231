import { pitchTypes } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import { rowsOf, type Orm } from '../../../../core/database/database';
import { prepare } from '../../../../core/database/statements';
import { card } from '../list-columns';
import type { Entry } from './block';
import { traits } from './tags';
import { PitchTree, type TreeNode } from './tree';

/** How far a tree has followed the database. */
interface Version {
  /** Which transactions had ended. */
  snapshot: string;
  /** When the database started. After a restart it may be a replica or a restored copy. */
  startedAt: string;
}

const pitchesPerStep = 2500;

const startedAt = sql`extract(epoch from pg_postmaster_start_time())`;
const version = sql`pg_current_snapshot()::text as snapshot, ${startedAt}::text as "startedAt"`;
const snapshot = sql`${sql.placeholder('snapshot')}::text::pg_snapshot`;
// The upper limit keeps out rows that a backup brought from a database with higher numbers.
const unseenChanges = sql`pitch_changes
  where changed_in >= pg_snapshot_xmin(${snapshot})
    and changed_in < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(changed_in, ${snapshot})`;

/** Neighbours arrive together, in strips of the tree's grid, so that a step rebuilds few blocks. */
const byPlace = sql`floor(lat / 180 * 256), lon`;

const traitBits = sql.raw(
  traits
    .map((trait, bit) => {
      const isType = pitchTypes.some((type) => type === trait);
      const has = isType ? `type = '${trait}'` : `facts->>'${trait}' = 'true'`;
      return `case when ${has} then ${1 << bit} else 0 end`;
    })
    .join(' + '),
);

/** The listed pitches at one moment, and the people whose tips the viewer does not want to see. */
export interface Directory {
  root: TreeNode | undefined;
  blockedIds: string[];
}

type Backlog = Version & { serials: number[] };

/** This process's copy of the listed pitches. docs/pitch-search.md says how it stays exact. */
export class PitchIndex {
  /** The tree has every change of its version, and perhaps later ones. */
  private state: { tree: PitchTree; version: Version } | undefined;
  private running: Promise<unknown> = Promise.resolve();
  private queued: Promise<PitchTree> | undefined;
  private readonly check;
  private readonly backlogSince;
  private readonly entriesOf;

  constructor(private readonly orm: Orm) {
    // Ordering by `changed_in` keeps the planner on its index.
    this.check = prepare<{ isCurrent: boolean | null; blockedIds: string[] }>(
      orm,
      sql`select ${startedAt} = ${sql.placeholder('startedAt')}::numeric
          and (select serial from ${unseenChanges} order by changed_in limit 1) is null as "isCurrent",
        array(select blocked_id from blocks where blocker_id = ${sql.placeholder('viewerId')}) as "blockedIds"`,
    );
    this.backlogSince = prepare<Backlog>(
      orm,
      sql`select ${version}, array_to_json(array(select serial from (
        select serial, (select row(${byPlace}) from pitches where serial = pitch_changes.serial) as place
        from ${unseenChanges} order by changed_in) as changed order by place)) as serials`,
    );
    this.entriesOf = prepare<Entry>(
      orm,
      sql`select serial, id, folded_name as "foldedName", lat, lon, ${traitBits} as traits,
          avg_rating as "avgRating", rank, room_m as "roomM", ${card} as card
        from pitches where serial = any(${sql.placeholder('serials')}::int[]) and not hidden`,
    );
  }

  /**
   * The pitches, with every write that was committed before this call. The one round trip that
   * proves it also brings the people whom the viewer has blocked.
   */
  async read(viewerId: string | null = null): Promise<Directory> {
    const { state } = this;
    const { snapshot = null, startedAt = null } = state?.version ?? {};
    const [found] = await this.check({ viewerId, snapshot, startedAt });
    const { root } = state && found?.isCurrent ? state.tree : await this.refresh();
    return { root, blockedIds: found?.blockedIds ?? [] };
  }

  refresh(): Promise<PitchTree> {
    // A round under way may have looked before the caller's write, so callers share the next one.
    if (!this.queued) {
      this.queued = this.running.then(() => {
        this.queued = undefined;
        return this.catchUp();
      });
      this.running = this.queued.catch(() => undefined);
    }
    return this.queued;
  }

  async settled(): Promise<void> {
    await this.running;
  }

  private async catchUp(): Promise<PitchTree> {
    if (this.state) {
      const { tree, version } = this.state;
      const [changed] = await this.backlogSince({ ...version });
      if (changed?.startedAt === version.startedAt) return this.takeIn(changed, tree);
      this.state = undefined;
    }
    const [all] = await rowsOf<Backlog>(
      this.orm,
      sql`select ${version},
        array_to_json(array(select serial from pitches where not hidden order by ${byPlace})) as serials`,
    );
    if (!all) throw new Error('The database gave no snapshot.');
    return this.takeIn(all, new PitchTree());
  }

  private async takeIn({ serials, ...version }: Backlog, tree: PitchTree): Promise<PitchTree> {
    // The database reads the next step while this process builds the last.
    let building: Promise<unknown> = Promise.resolve();
    try {
      for (let start = 0; start < serials.length; start += pitchesPerStep) {
        const step = serials.slice(start, start + pitchesPerStep);
        const [listed] = await Promise.all([this.entriesOf({ serials: step }), building]);
        building = tree.replace(step, listed);
      }
    } finally {
      await building;
    }
    this.state = { tree, version };
    return tree;
  }
}
