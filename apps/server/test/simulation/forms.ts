import { recordSchemas, settingsId } from '@caravan/schema';

/** Each gives a value that no other edit gives. */
const valuesOf = {
  caravan: {
    name: (serial) => `Van ${serial}`,
    odometerKm: (serial) => serial,
    emptyTongueKg: (serial) => 20 + ((serial * 37) % 997) / 10,
    carMaxTongueKg: (serial) => 50 + ((serial * 41) % 997) / 10,
    widthMm: (serial) => 2000 + serial,
  },
  settings: { units: () => 'imperial', language: () => 'de' },
};

/** People change single fields of one caravan and the settings, some in forms long open. */
export class Forms {
  /** For each field, the values that nobody has replaced after seeing them. */
  private readonly standing = new Map();
  private readonly opened = new Map();
  private serial = 0;

  constructor(
    private readonly world,
    private readonly caravan,
  ) {}

  async act(device) {
    const { type, id } = this.world.pick([
      this.caravan,
      this.caravan,
      { type: 'settings', id: settingsId },
    ]);
    const now = device.records.get(type, id)?.data ?? undefined;
    const from = (type === 'caravan' && this.opened.get(device)) || now;
    const [field, valueOf] = this.world.pick(Object.entries(valuesOf[type]));
    const data = { ...from, [field]: valueOf(++this.serial) };
    const undo = await device.edit([{ type, id, from, data }]);
    if (!undo) return;
    this.world.count('fields edited');
    const saved = undo[0].from;
    expect({ ...saved, [field]: 0 }).toEqual({ ...(now ?? saved), [field]: 0 });
    const others = (this.standing.get(field) ?? []).filter((value) => value !== now?.[field]);
    this.standing.set(field, [...others, saved[field]]);
    if (type === 'caravan') this.opened.set(device, this.world.pick([saved, undefined]));
  }

  expectEachFieldKept(final) {
    const data = { ...final.get(this.caravan.id).data, ...final.get(settingsId)?.data };
    for (const [field, first] of Object.entries(recordSchemas.caravan.parse(this.caravan.data))) {
      if (!this.standing.has(field)) expect([field, data[field]]).toEqual([field, first]);
    }
    for (const [field, values] of this.standing) expect(values).toContain(data[field]);
  }
}
