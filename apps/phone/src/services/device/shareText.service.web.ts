export async function shareText(_title: string, message: string): Promise<'offered' | 'copied'> {
  await navigator.clipboard.writeText(message);
  return 'copied';
}
