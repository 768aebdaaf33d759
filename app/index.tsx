/** The root navigator redirects from here to the session's home screen. */
export default function IndexRoute() {
  return null;
}
