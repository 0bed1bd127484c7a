// Made-up traffic for the sample home. Its addresses are from a range kept for documentation.

const REQUESTS = [
  '"GET / HTTP/2.0" 200 5120',
  '"GET /style.css HTTP/2.0" 304 0',
  '"GET /teas/sencha HTTP/2.0" 200 8344',
  '"POST /cart HTTP/2.0" 201 112',
  '"GET /teas/assam HTTP/2.0" 200 7921',
  '"GET /favicon.ico HTTP/2.0" 404 153',
  '"POST /checkout HTTP/2.0" 200 640',
];

const EVENTS = [
  'INFO  order placed',
  'INFO  receipt sent',
  'INFO  stock updated',
  'WARN  slow query on orders (812 ms)',
  'INFO  cart created',
  'INFO  health check passed',
  'ERROR payment gateway timed out, retrying',
];

const TEAS = ['Assam', 'Sencha', 'Earl Grey', 'Rooibos', 'Oolong'];

function pick(choices: string[]): string | undefined {
  return choices[Math.floor(Math.random() * choices.length)];
}

/** `count` lines, evenly spaced in time and ending at `until`. */
function linesUntil(
  until: number,
  count: number,
  gapMs: number,
  line: (time: string, index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => {
    const time = new Date(until - (count - index) * gapMs).toISOString();
    return `${line(time, index)}\n`;
  }).join('');
}

export function accessLog(count: number, until: number): string {
  return linesUntil(until, count, 2711, (time, index) => (
    `203.0.113.${index * 37 % 251} - - [${time}] ${pick(REQUESTS)}`
  ));
}

export function applicationLog(count: number, until: number): string {
  return linesUntil(until, count, 41_273, time => `${time} ${pick(EVENTS)}`);
}

export function ordersCsv(count: number, until: number): string {
  const rows = linesUntil(until, count, 613_007, (time, index) => (
    `${1000 + index},${time},${pick(TEAS)},${1 + index % 4}`
  ));
  return `order,placed,tea,tins\n${rows}`;
}

/** A bar for each hour of a day. */
export function trafficChart(): string {
  const bars = Array.from({ length: 24 }, (_, hour) => {
    const top = Math.round(210 + 150 * Math.cos((hour - 4) / 24 * 2 * Math.PI));
    return `  <rect x="${3 + hour * 30}" y="${top}" width="24" height="${400 - top}"/>\n`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 720 400" fill="#2f7d62">
  <title>Requests by hour</title>
${bars.join('')}</svg>
`;
}
