import process from 'node:process';
import { isFailure } from '@shellhaul/model/failure';

/** Runs an entry point. An expected failure is printed as its sentence, with no stack. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(isFailure(error) ? error.message : error);
    process.exitCode = 1;
  }
}

/** Resolves at SIGTERM or Ctrl-C. Later signals are ignored, since npm passes each on again. */
export function untilAskedToStop(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGTERM', () => resolve());
    process.on('SIGINT', () => resolve());
  });
}
