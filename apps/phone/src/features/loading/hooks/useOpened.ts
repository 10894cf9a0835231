import { useEffect, useState } from 'react';

/** False until a sheet's first frame is drawn, so that a long list does not hold up its opening. */
export function useOpened(): boolean {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setOpen(true), 0);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return isOpen;
}
