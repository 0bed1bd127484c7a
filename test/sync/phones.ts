import type { Workbench } from '@shellhaul/workbench/workbench';
import type { ListeningServer } from '../api/client';
import { cpSync } from 'node:fs';
import { onTestFinished } from 'vitest';
import { TestDevice } from '../device/test-device';
import { subscribe } from './sign-in';
import { Wiretap } from './wiretap';

export interface Phone extends Workbench {
  device: TestDevice;
  wire: Wiretap;
}

/** The app is off the screen, so that it syncs only when the test says. */
function newDevice(wire: Wiretap): TestDevice {
  const device = Object.assign(new TestDevice(), { defaultServerUrl: wire.url });
  device.foreground.set(false);
  onTestFinished(() => device.discard());
  return device;
}

export async function restart({ device, wire }: Pick<Phone, 'device' | 'wire'>): Promise<Phone> {
  return { ...await device.launch(), device, wire };
}

export async function newPhone(server: ListeningServer): Promise<Phone> {
  const wire = await new Wiretap(server.url).listen();
  onTestFinished(() => wire.stop());
  return restart({ device: newDevice(wire), wire });
}

/** A new phone, signed in and with sync on. Without an email, its account is new too. */
export async function syncingPhone(server: ListeningServer, email?: string): Promise<Phone> {
  const phone = await newPhone(server);
  const address = { serverUrl: phone.wire.url, email: email ?? await subscribe(server) };
  await phone.account.signIn(address, await server.issueCode(address.email));
  await phone.sync.turnOn();
  return phone;
}

export async function twoPhones(server: ListeningServer): Promise<[Phone, Phone]> {
  const first = await syncingPhone(server);
  return [first, await syncingPhone(server, emailOf(first))];
}

export function emailOf({ account }: Phone): string {
  return account.session().profile.email;
}

export async function syncInTurn(...phones: Phone[]): Promise<void> {
  for (const phone of phones) {
    await phone.sync.now();
  }
}

/** The app as it would start again if it were killed at this instant, with nothing closed. */
export function killAndRelaunch({ device, wire }: Phone): Promise<Phone> {
  const survivor = newDevice(wire);
  cpSync(device.folder, survivor.folder, { recursive: true });
  device.secureStore.items.forEach((item, name) => survivor.secureStore.items.set(name, item));
  return restart({ device: survivor, wire });
}
