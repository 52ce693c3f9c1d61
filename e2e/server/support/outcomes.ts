/** Resolves to 'OK' when `request` succeeds, and to the API's error code when it is refused. */
export async function getOutcome(request) {
  try {
    await request;
    return 'OK';
  } catch (error) {
    if (error.name !== 'ApiError') throw error;
    return error.code;
  }
}

/** Resolves to the number of `requests` with each outcome. */
export async function countOutcomes(requests) {
  const counts = {};
  for (const outcome of await Promise.all(requests.map(getOutcome)))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
