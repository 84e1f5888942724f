/* Adapts MapLibre's controls to touch and to dark mode. `Canvas` and `CanvasText` follow the colour scheme. */

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  padding-inline: 8px 12px;
  border-top-left-radius: 6px;
  background: color-mix(in srgb, Canvas 80%, transparent);
  color: CanvasText;
  font-size: 10px;
}

.maplibregl-map .maplibregl-ctrl-attrib a {
  color: inherit;
  text-decoration: underline;
}

.maplibregl-map .maplibregl-ctrl-scale {
  border-width: 1px;
  border-color: currentColor;
  background: none;
  color: inherit;
  font-size: 11px;
  line-height: 16px;
}

/* Screens draw over the top and bottom of a map, so the zoom buttons sit halfway down. */
.maplibregl-map .maplibregl-ctrl-top-right {
  top: 50%;
  translate: 0 -50%;
}

.maplibregl-map .maplibregl-ctrl-group {
  overflow: hidden;
  border-radius: 12px;
  background: Canvas;
}

.maplibregl-map .maplibregl-ctrl-group button {
  width: 44px;
  height: 44px;
  border-color: color-mix(in srgb, CanvasText 15%, transparent);
}

.maplibregl-map .maplibregl-ctrl-group button:focus:focus-visible,
.maplibregl-map .maplibregl-canvas:focus-visible {
  outline: 2px solid CanvasText;
  outline-offset: -4px;
  box-shadow: none;
}

@media (prefers-color-scheme: dark) {
  .maplibregl-map .maplibregl-ctrl-icon {
    filter: invert(1);
  }
}
