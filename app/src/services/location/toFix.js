// A position from the phone or the browser, as a route stores it. iOS gives fractions of a millisecond.
export default function toFix({ coords, timestamp }) {
  return { lat: coords.latitude, lng: coords.longitude, t: Math.round(timestamp), acc: coords.accuracy };
}
