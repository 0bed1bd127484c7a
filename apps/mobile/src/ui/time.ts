import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { useEffect, useState } from 'react';

dayjs.extend(relativeTime);

const JUST_NOW_MS = 45_000;

/** Epoch milliseconds, or an ISO time. */
type Time = number | string;

/** "just now", "5 minutes ago". */
export function timeAgo(time: Time, now: number): string {
  return now - dayjs(time).valueOf() < JUST_NOW_MS ? 'just now' : dayjs(time).from(now);
}

/** "7 Jan 2027". */
export function formatDate(time: Time): string {
  return dayjs(time).format('D MMM YYYY');
}

/** "7 Jan 2027, 14:05". */
export function formatDateTime(time: Time): string {
  return dayjs(time).format('D MMM YYYY, HH:mm');
}

/** The present in epoch milliseconds, renewed every `everyMs`. */
export function useNow(everyMs: number = 30_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
