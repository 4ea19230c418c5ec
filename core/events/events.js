// Reading the sign-in history, newest first.
export function createEvents({ vault }) {
  async function getAllEvents() {
    const events = await vault.readAllEvents();
    return events.sort((left, right) => Number(left.at < right.at) - Number(left.at > right.at));
  }

  return { getAccountEvents: vault.readAccountEvents, getAllEvents };
}
