.map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map[data-static="true"],
.map[data-static="true"] * {
  pointer-events: none !important;
}

.map .leaflet-container {
  height: 100%;
  background: rgb(var(--color-subtle));
  font-family: Poppins_500Medium, sans-serif;
}

.map .leaflet-tile {
  --major-line: rgb(var(--color-border) / 0.55) 1px, transparent 1px;
  --minor-line: rgb(var(--color-border) / 0.3) 1px, transparent 1px;
  background:
    linear-gradient(to right, var(--major-line)) 0 0 / 50% 50%,
    linear-gradient(to bottom, var(--major-line)) 0 0 / 50% 50%,
    linear-gradient(to right, var(--minor-line)) 0 0 / 12.5% 12.5%,
    linear-gradient(to bottom, var(--minor-line)) 0 0 / 12.5% 12.5%;
}

.map-pin button {
  display: block;
}

.map .map-ring-label {
  display: flex;
  justify-content: center;
}

.map-ring-label span::before {
  content: attr(data-label);
  display: block;
  padding: 0 8px;
  border-radius: 10px;
  background: rgb(var(--color-surface));
  color: rgb(var(--color-muted));
  font-size: 11px;
  line-height: 20px;
  white-space: nowrap;
}

.map-ring-label span[data-emphasized="true"]::before {
  background: rgb(var(--color-primary-strong));
  color: rgb(var(--color-background));
}

.map .leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 1px solid rgb(var(--color-border));
  border-radius: 12px;
}

.map .leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: rgb(var(--color-border));
  background: rgb(var(--color-surface));
  color: rgb(var(--color-foreground));
  font:
    22px / 44px Poppins_400Regular,
    sans-serif;
}

.map .leaflet-control-scale-line {
  border-color: rgb(var(--color-outline));
  background: rgb(var(--color-subtle));
  color: rgb(var(--color-foreground));
  font-size: 11px;
  text-shadow: none;
}
