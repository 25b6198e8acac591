/* The layout rules that Leaflet needs. Its own stylesheet has image URLs that Metro warns about. */

.leaflet-container {
  overflow: hidden;
  touch-action: none;
  user-select: none;
}

.leaflet-pane,
.leaflet-pane > svg,
.leaflet-layer,
.leaflet-tile-container,
.leaflet-tile,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
  pointer-events: none;
}

.leaflet-pane {
  z-index: 0;
}

.leaflet-grab {
  cursor: grab;
}

.leaflet-interactive {
  cursor: pointer;
  pointer-events: auto;
}

.leaflet-left {
  position: absolute;
  left: 12px;
}

.leaflet-top {
  top: 12px;
}

.leaflet-bottom {
  bottom: 12px;
}
