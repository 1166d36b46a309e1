.geo-map,
.geo-map > div {
  position: absolute !important;
  inset: 0;
  isolation: isolate;
}

.geo-map .leaflet-container {
  background: var(--map-ground);
  outline-offset: -2px;
}

.geo-map-grid .leaflet-tile {
  --major: color-mix(in srgb, var(--map-rule) 30%, transparent);
  --minor: color-mix(in srgb, var(--map-rule) 12%, transparent);
  background:
    linear-gradient(var(--major) 1px, transparent 0) 0 0 / 128px 128px,
    linear-gradient(90deg, var(--major) 1px, transparent 0) 0 0 / 128px 128px,
    linear-gradient(var(--minor) 1px, transparent 0) 0 0 / 32px 32px,
    linear-gradient(90deg, var(--minor) 1px, transparent 0) 0 0 / 32px 32px;
}

.geo-map-streets {
  filter: var(--map-tile-filter);
  isolation: isolate;
}

.geo-map .leaflet-control-scale-line {
  border-color: var(--map-ink);
  background: var(--map-ground);
  color: var(--map-ink);
  font: 11px/16px var(--map-font);
  text-shadow: none;
}

.geo-map-mark > div > * {
  position: absolute;
  padding: 0;
  border: 0;
  border-radius: 12px;
  background: none;
  cursor: inherit;
}

.geo-map-mark button:active {
  opacity: 0.7;
}

.geo-map-mark button:focus-visible {
  outline: 3px solid var(--map-focus);
}
