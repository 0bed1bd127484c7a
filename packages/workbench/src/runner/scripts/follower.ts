/** `send_output` sends what the parts hold past `offset`, or their tail if that is less. */
const SEND_OUTPUT = `
find_parts() {
  oldest='' newest=''
  for part in part.*; do
    [ -e "$part" ] || continue
    start=\${part#part.}
    [ "\${oldest:-$start}" -lt "$start" ] || oldest=$start
    [ "\${newest:-$start}" -gt "$start" ] || newest=$start
  done
  [ -n "$newest" ]
}

# One read of a regular file is never short. Not every head has -c.
copy_bytes() {
  [ "$1" -eq 0 ] || dd bs="$1" count=1
}

# Sends part $1 up to offset $2. A part that has just been removed sends nothing.
send_part() {
  if [ "$1" -le "$offset" ] && [ "$offset" -lt "$2" ]; then
    {
      copy_bytes $((offset - $1)) >/dev/null || exit
      say output "$offset" $(($2 - offset))
      copy_bytes $(($2 - offset)) || exit
      offset=$2
    } <"part.$1"
  fi
}

send_output() {
  find_parts && size=$(wc -c <"part.$newest") || return
  total=$((newest + size))
  [ $((total - offset)) -le "$tail_bytes" ] || offset=$((total - tail_bytes))
  send_at=$((clock + (total - offset) * 100 / bytes_per_second))
  send_part "$oldest" "$newest"
  send_part "$newest" "$total"
}`;

/** `follow` reports a run from its folder until it ends. */
export const FOLLOW = `${SEND_OUTPUT}

# Quick at first, for short commands. The clock counts the hundredths of a second spent here, so a
# host that was asleep or had its time set does not look dead.
nap() {
  kill -0 $$ || exit
  if [ "$clock" -lt 40 ] && sleep 0.01; then
    clock=$((clock + 1))
  elif sleep 0.2; then
    clock=$((clock + 20))
  else
    sleep 1
    clock=$((clock + 100))
  fi
}

shows_life() {
  read -r beat <alive
  if [ "$beat" != "$last_beat" ]; then
    last_beat=$beat beat_at=$clock
  fi
  [ $((clock - beat_at)) -lt $((lost_after_seconds * 100)) ]
}

# Output waits for the phone's answer, so that little is ever queued on a slow link. A quiet run
# pings too, which tells the phone how recently it was in contact.
ping_when_due() {
  if [ $((offset - ping_offset)) -ge 32768 ] || [ $((clock - ping_at)) -ge 1000 ]; then
    ping_offset=$offset ping_at=$clock
    true >"unanswered.$$"
    say ping
  fi
}

is_drained() {
  [ -e drained ]
}

is_all_over() {
  read -r group watcher <pids
  is_drained && ! has_survivors "$group" "$watcher"
}

# Waits up to $2 seconds for function $1 to succeed.
wait_until() {
  give_up_at=$((clock + $2 * 100))
  until "$1"; do
    [ "$clock" -lt "$give_up_at" ] || return
    nap
  done
}

report_outcome() {
  set -- outcome.*
  fields=\${1#outcome.}
  ending=\${fields%%.*} fields=\${fields#*.}
  code=\${fields%.*} ended=\${fields#*.}
  case $ending in
    cancelled | timeout) wait_until is_all_over $((grace_seconds + 3)) || say survivors ;;
    no-record) ;;
    # A daemon may hold the output open for good.
    *) wait_until is_drained 2 ;;
  esac
  send_output
  [ ! -e disk-full ] || say disk-full
  say_likely_signal "$code"
  say end "$ending" "$code" $(($(date +%s) - ended))
}

follow() {
  trap 'say gone' EXIT
  clock=0 send_at=0 ping_at=0 ping_offset=$offset beat_at=0 beat='' last_beat=''
  until has_outcome; do
    if ! shows_life; then
      send_output
      say end lost 0 0
      exit
    fi
    if [ "$clock" -ge "$send_at" ] && [ ! -e "unanswered.$$" ]; then
      send_output
      ping_when_due
    fi
    nap
  done
  report_outcome
}`;
