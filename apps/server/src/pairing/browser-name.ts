import Bowser from 'bowser';

const MAX_USER_AGENT_CHARACTERS = 300;
const KNOWN_BROWSERS = Object.values(Bowser.BROWSER_MAP);

/** "Firefox on Linux". Only known names pass, so a stranger cannot put words on the phone. */
export function browserName(userAgent: string = ''): string {
  const { browser, os } = Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_CHARACTERS) || 'unknown');
  const name = KNOWN_BROWSERS.find(known => known === browser.name) ?? 'Unknown browser';
  return os.name ? `${name} on ${os.name}` : name;
}
