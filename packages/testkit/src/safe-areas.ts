interface Devtools {
  send(
    method: 'Emulation.setSafeAreaInsetsOverride',
    options: { insets: object },
  ): Promise<unknown>;
}

/** Those of a phone of 390 × 844. Without them, screens look as if they fit and do not. */
export const phoneInsets = { top: 47, bottom: 34 };

export async function setSafeAreas(devtools: Devtools, insets = phoneInsets): Promise<void> {
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
