import { useEffect, useState } from 'react';

/** The time, renewed twice a minute, for what is worked out as it is shown. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 30_000);
    return () => clearInterval(timer);
  }, []);
  return now;
}
