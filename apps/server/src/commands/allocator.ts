const M_MMAP_THRESHOLD = -3;
const largeBlockBytes = 128 * 1024;

/**
 * glibc raises this threshold as it goes, and then keeps the large blocks that photos were unpacked
 * in. A fixed one makes it hand them back. False where there is nothing to set, or no way to.
 */
export async function releaseLargeBlocks(): Promise<boolean> {
  if (process.platform !== 'linux' || process.env.MALLOC_MMAP_THRESHOLD_) return false;
  try {
    const { default: koffi } = await import('koffi');
    const mallopt = koffi.load('libc.so.6').func('int mallopt(int, int)');
    return mallopt(M_MMAP_THRESHOLD, largeBlockBytes) === 1;
  } catch {
    // Another C library, such as Alpine's, or an install without optional packages.
    return false;
  }
}
