/** Opens the browser's file dialogue. Empty if it is cancelled. */
export function chooseFiles(attributes: Record<string, string> = {}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}
