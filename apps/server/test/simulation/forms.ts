import { randomUUID } from 'node:crypto';
import { recordSchemas, settingsId } from '@caravan/schema';

const scattered = (least) => (serial) => least + ((serial * 37) % 997) / 10;
const named = (serial) => `Name ${serial}`;

/** Each gives a value that no other edit gives. */
const valuesOf = {
  caravan: {
    name: named,
    odometerKm: (serial) => serial,
    emptyTongueKg: scattered(20),
    carMaxTongueKg: scattered(50),
    widthMm: (serial) => 2000 + serial,
  },
  fitting: { name: named, massKg: scattered(5), xMm: (serial) => serial },
  car: { emptyMassKg: scattered(1400), towingLimitKg: scattered(1500) },
  settings: { units: () => 'imperial', language: () => 'de' },
};

/** People change single fields of the outfit and the settings, some in forms long open. */
export class Forms {
  readonly records;
  /** For each field, the values that nobody has replaced after seeing them. */
  private readonly standing = new Map();
  private readonly opened = new Map();
  private readonly added = { levels: {}, occupants: [] };
  private mostSeated = 0;
  private serial = 0;

  constructor(
    private readonly world,
    caravan,
    private readonly plan,
  ) {
    const battery = { kind: 'battery', name: 'Battery', massKg: 25, spot: 'middle' };
    this.records = [
      caravan,
      { type: 'fitting', id: world.newId(), data: { ...battery, caravanId: caravan.id } },
      { type: 'car', id: world.newId(), data: { name: 'Estate' } },
    ];
  }

  act(device) {
    const settings = { type: 'settings', id: settingsId };
    const record = this.world.pick([this.records[0], ...this.records, settings, this.plan]);
    return record === this.plan ? this.addToPlan(device) : this.editField(device, record);
  }

  expectEachFieldKept(final) {
    for (const { type, id, data } of this.records) {
      for (const [field, first] of Object.entries(recordSchemas[type].parse(data))) {
        if (!this.standing.has(`${id} ${field}`)) expect(final.get(id).data[field]).toEqual(first);
      }
    }
    for (const [key, values] of this.standing) {
      const [id, field] = key.split(' ');
      expect(values).toContain(final.get(id).data[field]);
    }
    const { levels = {}, occupants = [] } = final.get(this.plan.id).data;
    expect(levels).toEqual(this.added.levels);
    expect(occupants.length).toBeGreaterThanOrEqual(this.mostSeated);
    expect(occupants.length).toBeLessThanOrEqual(this.added.occupants.length);
  }

  private async editField(device, { type, id }) {
    const now = device.records.get(type, id)?.data ?? undefined;
    const from = this.opened.get(device.name + id) ?? now;
    const [field, valueOf] = this.world.pick(Object.entries(valuesOf[type]));
    const data = { ...from, [field]: valueOf(++this.serial) };
    const undo = await device.edit([{ type, id, from, data }]);
    if (!undo) return;
    this.world.count('fields edited');
    const saved = undo[0].from;
    expect({ ...saved, [field]: 0 }).toEqual({ ...(now ?? saved), [field]: 0 });
    const key = `${id} ${field}`;
    const others = (this.standing.get(key) ?? []).filter((value) => value !== now?.[field]);
    this.standing.set(key, [...others, saved[field]]);
    if (type !== 'settings') this.opened.set(device.name + id, this.world.pick([saved, undefined]));
  }

  /** Fills another tank and takes another dog. */
  private async addToPlan(device) {
    const { type, id } = this.plan;
    const { levels = {}, occupants = [], ...rest } = device.records.get(type, id).data;
    if (this.added.occupants.length >= 8) return;
    const [level, dog] = [{ [randomUUID()]: 40 }, { kind: 'pet', massKg: 20 }];
    const data = { ...rest, levels: { ...levels, ...level }, occupants: [...occupants, dog] };
    if (!(await device.edit([{ type, id, data }]))) return;
    Object.assign(this.added.levels, level);
    this.added.occupants.push(dog);
    this.mostSeated = Math.max(this.mostSeated, data.occupants.length);
  }
}
