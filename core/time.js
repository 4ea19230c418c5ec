// The current time of a clock service, in the forms that core stores and computes with.
import { SECOND_MS } from '../constants/timings.js';

export const getIsoTimestamp = (clock) => new Date(clock.getWallTime()).toISOString();
export const getUnixSeconds = (clock) => Math.floor(clock.getWallTime() / SECOND_MS);
