import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';

/** Returns a function that gives equal requests the same Idempotency-Key. */
export function useIdempotencyKey() {
  const keysByRequestRef = useRef({});
  return request =>
    (keysByRequestRef.current[JSON.stringify(request)] ??= nanoid());
}
