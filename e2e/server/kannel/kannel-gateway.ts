import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { expect, onTestFinished } from 'vitest';

// Paths in Debian's kannel and kannel-extras packages.
const BEARERBOX_PATH = '/usr/sbin/bearerbox';
const SMSBOX_PATH = '/usr/sbin/smsbox';
const FAKESMSC_PATH = '/usr/lib/kannel/test/fakesmsc';

const DEPLOYED_CONFIG_FILE = new URL('../../../deploy/kannel.conf', import.meta.url);
const SMSC_GROUP_PATTERN = /^group = smsc\n(.+\n)+/m;

function findFreePort() {
  return getPort({ host: '127.0.0.1' });
}

/** Runs the program until the test ends, and returns a getter for its output. */
async function startProgram(programPath, programArguments) {
  const child = spawn(programPath, programArguments);
  await once(child, 'spawn');
  const exitEvent = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitEvent;
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  return () => output;
}

/** Starts Kannel from deploy/kannel.conf on free ports. `configureSmsc` fills in or replaces its smsc group. */
async function startKannel(configureSmsc) {
  const directory = await mkdtemp(join(tmpdir(), 'kannel-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const [adminPort, smsboxPort, sendsmsPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const config = configureSmsc(await readFile(DEPLOYED_CONFIG_FILE, 'utf8'))
    .replace('13000', adminPort)
    .replace('13001', smsboxPort)
    .replace('13013', sendsmsPort)
    .replace('CHANGE_SENDSMS_PASSWORD', 'secret')
    .replace('CHANGE_DLT_HEADER', 'TIPHYA')
    .replaceAll('/var/log/kannel', directory);
  const configPath = join(directory, 'kannel.conf');
  await writeFile(configPath, config);

  await expect.poll(await startProgram(BEARERBOX_PATH, [configPath])).toContain('Start-up done');
  await startProgram(SMSBOX_PATH, [configPath]);
  const getStatus = async () => (await fetch(`http://127.0.0.1:${adminPort}/status.txt`)).text();
  await expect.poll(getStatus).toContain('smsbox:');

  return {
    sendsmsUrl: `http://127.0.0.1:${sendsmsPort}/cgi-bin/sendsms?username=tipahiya&password=secret&validity=5`,
    readLogs: async () => {
      const logs = ['bearerbox.log', 'smsbox.log'].map((name) => readFile(join(directory, name), 'utf8'));
      return (await Promise.all(logs)).join('');
    },
  };
}

export function startKannelWithSmpp(smppPort) {
  return startKannel((config) =>
    config
      .replace('CHANGE_SMPP_HOST', '127.0.0.1')
      .replace('CHANGE_SMPP_PORT', smppPort)
      .replace(/CHANGE_SMPP_(USERNAME|PASSWORD)/g, 'test'),
  );
}

/** Kannel queues messages until `connectFakeSmsc` is called, which returns a getter for what fakesmsc prints. */
export async function startKannelWithFakeSmsc() {
  const port = await findFreePort();
  const smscGroup = `group = smsc\nsmsc = fake\nour-host = 127.0.0.1\nport = ${port}\n`;
  const kannel = await startKannel((config) => config.replace(SMSC_GROUP_PATTERN, smscGroup));
  // fakesmsc requires a message to send; -m 0 makes it send none.
  const fakeSmscArguments = ['-H', '127.0.0.1', '-r', String(port), '-m', '0', '1 2 text unused'];
  return { ...kannel, connectFakeSmsc: () => startProgram(FAKESMSC_PATH, fakeSmscArguments) };
}
