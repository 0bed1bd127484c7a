import { TAIL_BYTES } from '../run-limits';
import { wholeScript } from './shell-text';

/**
 * Copies a run's output into part files, each named by the offset of its first byte, and keeps the
 * newest two. It stands outside the run's process group, so it sees the last writer go.
 */
export const RECORDER_SCRIPT = wholeScript({ part_bytes: TAIL_BYTES }, `
start_next_part() {
  rm -f "part.$previous"
  previous=$start
  start=$((start + size))
  size=0
}

# dd passes each read on at once, where head and split would hold it back.
record() {
  previous=none start=0 size=0
  while dd bs=16384 count=256 >>"part.$start"; do
    grown=$(($(wc -c <"part.$start") + 0))
    [ "$grown" -gt "$size" ] || return 0
    size=$grown
    [ "$size" -lt "$part_bytes" ] || start_next_part
  done
  true >disk-full
}

exec <output
record
# Whatever still writes, such as a daemon after clean-up, must not meet a broken pipe.
cat >/dev/null
true >drained`);
