import { ApiClient } from '@tipahiya/api-client';
import { expect, it } from 'vitest';
import { startKannelWithFakeSmsc, startKannelWithSmpp } from './kannel-gateway.ts';
import { createSender, startServerWithGateway } from './sender.ts';
import { encodeTlv, startSmppServer } from './smpp-server.ts';

const PHONE = '+919845012345';
const MESSAGE = { phone: PHONE, kind: 'sign_in', text: '739104 is the code, 100% & more.' };

const DLT_SETTINGS = {
  SMS_DLT_ENTITY_ID: '1201000000000000000',
  SMS_DLT_TEMPLATE_ID_SIGN_IN: '1207000000000000001',
  SMS_DLT_TEMPLATE_ID_ARRIVED: '1207000000000000002',
  SMS_DLT_TEMPLATE_ID_CANCELLED: '1207000000000000003',
};

it('signs a user in with the code that Kannel delivers', async () => {
  const kannel = await startKannelWithFakeSmsc();
  const getSmscOutput = await kannel.connectFakeSmsc();
  const server = await startServerWithGateway(kannel.sendsmsUrl);
  const client = new ApiClient(server.url);

  await client.requestCode(PHONE);

  await expect.poll(getSmscOutput).toContain('sign-in code');
  const [, code] = getSmscOutput().match(/text (\d{6})/);
  expect(await client.verifyCode(PHONE, code)).toMatchObject({ user: { phone: PHONE } });
});

it('delivers, unchanged, a message that Kannel queued while the SMS centre was away', async () => {
  const kannel = await startKannelWithFakeSmsc();

  await createSender(kannel.sendsmsUrl).send(MESSAGE);

  await expect.poll(await kannel.connectFakeSmsc()).toContain(`<TIPHYA ${PHONE} text ${MESSAGE.text}>`);
});

it('rejects when Kannel refuses the password', async () => {
  const kannel = await startKannelWithFakeSmsc();
  const sender = createSender(kannel.sendsmsUrl.replace('secret', 'wrong'));

  await expect(sender.send(MESSAGE)).rejects.toThrow('status 403');
});

it.each([
  ['sign_in', DLT_SETTINGS.SMS_DLT_TEMPLATE_ID_SIGN_IN],
  ['arrived', DLT_SETTINGS.SMS_DLT_TEMPLATE_ID_ARRIVED],
  ['cancelled', DLT_SETTINGS.SMS_DLT_TEMPLATE_ID_CANCELLED],
])('sends the DLT entity id and the %s template id over SMPP', async (kind, templateId) => {
  const { port, submissions } = await startSmppServer();
  const kannel = await startKannelWithSmpp(port);

  await createSender(kannel.sendsmsUrl, DLT_SETTINGS).send({ ...MESSAGE, kind });

  await expect.poll(() => submissions).toHaveLength(1);
  const pduHex = submissions[0].toString('hex');
  expect(pduHex).toContain(encodeTlv(0x1400, DLT_SETTINGS.SMS_DLT_ENTITY_ID).toString('hex'));
  expect(pduHex).toContain(encodeTlv(0x1401, templateId).toString('hex'));
});

it("keeps the phone number and the code out of Kannel's logs", async () => {
  const { port, submissions } = await startSmppServer();
  const kannel = await startKannelWithSmpp(port);

  await createSender(kannel.sendsmsUrl).send(MESSAGE);

  await expect.poll(() => submissions).toHaveLength(1);
  expect(await kannel.readLogs()).not.toMatch(/9845012345|739104 is/);
});
