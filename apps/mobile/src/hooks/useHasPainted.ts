import { useEffect, useState } from 'react';

/** False until the component's first frame, so that costly content does not delay the response to a tap. */
export function useHasPainted() {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}
