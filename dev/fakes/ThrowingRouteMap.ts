/** Throws while rendering, which brings up the error boundary. */
export default function ThrowingRouteMap(): never {
  throw new Error('Injected failure in RouteMap');
}
