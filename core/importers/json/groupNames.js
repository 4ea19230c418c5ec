// Exports list their groups once, and refer to them by id.

/** Returns a Map from id to name. `groups` may be absent. */
export function indexGroupNames(groups, idKey = 'id', nameKey = 'name') {
  return new Map((groups ?? []).map((group) => [group[idKey], group[nameKey]]));
}
