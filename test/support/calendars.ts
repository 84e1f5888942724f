import ICAL from 'ical.js';

export async function getCalendarToken(user) {
  const { url } = await user.api.getCalendarAddress();
  return url.split('/').at(-2);
}

/** Fetches `url` with no session, as a calendar app does, and parses it with an independent parser. */
export async function readCalendar({ url }) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Calendar request failed with status ${response.status}`);
  const calendar = new ICAL.Component(ICAL.parse(await response.text()));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, description, location, startDate } = new ICAL.Event(component);
    const status = component.getFirstPropertyValue('status');
    return { uid, sequence, summary, description, location, status, start: startDate.toString() };
  });
}
