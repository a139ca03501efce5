import ICAL from 'ical.js';

/** The events of the feed at `feedUrl`, as ical.js parses them. */
export async function fetchCalendarEvents(feedUrl) {
  const calendar = new ICAL.Component(ICAL.parse(await (await fetch(feedUrl)).text()));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, description, startDate, endDate } = new ICAL.Event(component);
    return { uid, sequence, summary, location, description, start: startDate.toString(), end: endDate.toString() };
  });
}
