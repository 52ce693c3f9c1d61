export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Calendar days in earnings, reports and SMS caps start at midnight in this zone. */
export const INDIA_TIME_ZONE = 'Asia/Kolkata';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 5 * MINUTE_MS;
export const SIGN_IN_CODE_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_SIGN_IN_CODES_PER_HOUR = 5;
export const MAX_SIGN_IN_FAILURES = 5;
export const SIGN_IN_LOCK_DURATION_MS = 10 * MINUTE_MS;

export const SEARCH_TIMEOUT_MS = 90 * SECOND_MS;
export const SEARCH_ROUND_INTERVAL_MS = 5 * SECOND_MS;
export const HAIL_TIMEOUT_MS = 30 * SECOND_MS;
export const INITIAL_SEARCH_RADIUS_KM = 3;
export const WIDENED_SEARCH_RADIUS_KM = 5;
export const MAX_LOCATION_AGE_MS = 2 * MINUTE_MS;

export const TRIP_PING_INTERVAL_MS = 5 * SECOND_MS;
export const IDLE_PING_INTERVAL_MS = 15 * SECOND_MS;
export const DRIVER_NEARBY_DISTANCE_KM = 0.5;
export const DRIVER_PHONE_TTL_MS = HOUR_MS;

export const MIN_ROUTE_DISTANCE_KM = 0.05;
export const MAX_ROUTE_DISTANCE_KM = 200;
export const MIN_FARE_RUPEES = 10;
export const MAX_FARE_RUPEES = 10_000;
export const MAX_TRACK_FIX_COUNT = 10_000;
export const MAX_TRIP_MESSAGE_COUNT = 20;
export const MAX_FAVOURITE_COUNT = 20;
export const HISTORY_PAGE_SIZE = 20;

// Text limits count Unicode code points.
export const MAX_NAME_LENGTH = 60;
export const MAX_LABEL_LENGTH = 40;
export const MAX_ADDRESS_TEXT_LENGTH = 200;
export const MAX_ADDRESS_NOTE_LENGTH = 100;
export const MAX_COMMENT_LENGTH = 300;
export const MAX_GEOCODE_QUERY_LENGTH = 200;

export const MAX_REQUEST_BYTES = 64 * 1024;
export const MAX_COMPLETE_REQUEST_BYTES = 2 * 1024 * 1024;
export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
/** Base64 encodes three bytes as four characters. */
export const MAX_PHOTO_REQUEST_BYTES = Math.ceil(MAX_PHOTO_BYTES / 3) * 4 + MAX_REQUEST_BYTES;
export const MAX_PHOTO_PIXEL_COUNT = 50_000_000;
export const MAX_SOCKET_MESSAGE_BYTES = 4 * 1024;
