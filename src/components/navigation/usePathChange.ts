import { usePathname } from 'expo-router';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';

/** Calls `onChange` whenever another screen opens while the caller is mounted. */
export function usePathChange(onChange: () => void): void {
  const pathname = usePathname();
  const previousPathnameRef = useRef(pathname);
  const handleChange = useEffectEvent(onChange);

  useLayoutEffect(() => {
    if (pathname !== previousPathnameRef.current) {
      previousPathnameRef.current = pathname;
      handleChange();
    }
  }, [pathname]);
}
