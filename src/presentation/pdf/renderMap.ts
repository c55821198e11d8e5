import type { MapPadding, MapSize } from '@/types/routeMap';
import type { DisplayFormat } from '@/types/settings';
import { buildGridPath, getScaleBar } from '../charts/mapGrid';
import { listMapMarkers, type PositionedMarker } from '@/utils/mapMarkers';
import { buildSvgPath, fitProjection, type MapProjection } from '@/utils/mapProjection';
import type { SharedRoute } from '@/workout/route/sharedRoute';
import type { WorkoutAnalysis } from '../detail/analyzeWorkout';
import { listDistanceMarkers } from '../detail/distanceMarkers';
import { html, type Markup } from './markup';
import { PAGE_COLORS } from './pageStyles';

const MAX_MARKER_COUNT = 8;
/** The bottom leaves room for the note and the scale bar. */
const MAP_PADDING: MapPadding = { top: 20, right: 24, bottom: 34, left: 24 };
const LEGEND_INSET = 12;

const { surface, text, body, distance, routeStart, routeEnd, mapGround, mapGrid } = PAGE_COLORS;

function renderMarker(
  { kind, coordinate, label }: PositionedMarker,
  { projectPoint }: MapProjection,
): Markup {
  const { x, y } = projectPoint(coordinate);
  const endColor = kind === 'start' ? routeStart : routeEnd;
  const shape =
    kind === 'label'
      ? html`<circle r="9" fill="${surface}" stroke="${distance}" stroke-width="1.2" />
          <text y="3" text-anchor="middle" font-size="8" font-weight="700" fill="${text}"
            >${label}</text
          >`
      : html`<circle r="5.5" fill="${endColor}" stroke="${surface}" stroke-width="2" />`;
  return html`<g transform="translate(${x.toFixed(1)} ${y.toFixed(1)})">${shape}</g>`;
}

function renderLegend(
  { kind }: SharedRoute,
  { metersPerPixel }: MapProjection,
  { width, height }: MapSize,
  format: DisplayFormat,
): Markup {
  const scaleBar = getScaleBar(metersPerPixel, format);
  const barX = width - LEGEND_INSET - scaleBar.width;
  return html`<g transform="translate(0 ${height - LEGEND_INSET})" font-size="9" fill="${body}">
    ${kind === 'endsHidden' && html`<text x="${LEGEND_INSET}">Start and end hidden</text>`}
    <text x="${barX - 6}" text-anchor="end">${scaleBar.label}</text>
    <path d="M${barX} -5v4h${scaleBar.width}v-4" fill="none" stroke="${body}" />
  </g>`;
}

/** The route on the grid. Map tiles would be a remote resource. */
export function renderMap(
  route: SharedRoute,
  { record, distanceCurve }: WorkoutAnalysis,
  size: MapSize,
  format: DisplayFormat,
): Markup {
  const { kind, lines, canMark } = route;
  const projection = fitProjection(lines, size, MAP_PADDING);
  const routePath = buildSvgPath(lines, projection);
  const distanceMarkers = listDistanceMarkers(
    record.content.route,
    distanceCurve,
    format.units,
    MAX_MARKER_COUNT,
  );
  const markers = listMapMarkers({
    lines,
    markers: distanceMarkers.filter(canMark),
    hasEndpoints: kind === 'complete',
  });
  return html`<svg role="img" aria-label="Route map" width="${size.width}" height="${size.height}">
    <rect width="100%" height="100%" fill="${mapGround}" />
    <path d="${buildGridPath(size, { x: 0, y: -1 })}" stroke="${mapGrid}" />
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="${routePath}" stroke="${surface}" stroke-width="6" />
      <path d="${routePath}" stroke="${distance}" stroke-width="3" />
    </g>
    ${markers.map((marker) => renderMarker(marker, projection))}
    ${renderLegend(route, projection, size, format)}
  </svg>`;
}
