import { errorResponseSchema, HTTP_STATUS_BY_ERROR_CODE } from '@tipahiya/shared';
import { expect } from 'vitest';

/** Checks that `value` is valid and has no field that `schema` lacks, and returns it. */
export function validateValue(schema, value) {
  expect(value).toEqual(schema.parse(value));
  return value;
}

/** Resolves to the body of a response from sendRequest(), after checking its status and schema. */
export async function validateResponse(request, schema, expectedStatus = 200) {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBe(expectedStatus);
  return validateValue(schema, body);
}

export async function expectNoContent(request) {
  expect(await request).toMatchObject({ status: 204, body: undefined });
}

/** Resolves to the error body. */
export async function expectRefusal(request, expectedCode) {
  const body = await validateResponse(request, errorResponseSchema, HTTP_STATUS_BY_ERROR_CODE[expectedCode]);
  expect(body.code).toBe(expectedCode);
  return body;
}
