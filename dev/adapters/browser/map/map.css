.map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map[data-static="true"],
.map[data-static="true"] * {
  pointer-events: none !important;
}

.leaflet-container {
  height: 100%;
  background: rgb(var(--color-subtle));
  font-family: Poppins_500Medium, sans-serif;
}

.leaflet-tile {
  --major-line: rgb(var(--color-border) / 0.8) 1px, transparent 1px;
  --minor-line: rgb(var(--color-border) / 0.4) 1px, transparent 1px;
  background:
    linear-gradient(to right, var(--major-line)) 0 0 / 50% 50%,
    linear-gradient(to bottom, var(--major-line)) 0 0 / 50% 50%,
    linear-gradient(to right, var(--minor-line)) 0 0 / 12.5% 12.5%,
    linear-gradient(to bottom, var(--minor-line)) 0 0 / 12.5% 12.5%;
}

.map-pin button {
  display: block;
}

.map-ring-label {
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

.leaflet-bar {
  display: grid;
  gap: 1px;
  overflow: hidden;
  border: 1px solid rgb(var(--color-border));
  border-radius: 12px;
  background: rgb(var(--color-border));
}

.leaflet-bar a {
  width: 44px;
  outline-offset: -4px;
  background: rgb(var(--color-surface));
  color: rgb(var(--color-foreground));
  font-size: 22px;
  line-height: 44px;
  text-align: center;
}

.leaflet-control-scale-line {
  padding: 0 6px;
  border: solid rgb(var(--color-outline));
  border-width: 0 2px 2px;
  border-radius: 0 0 4px 4px;
  color: rgb(var(--color-foreground));
  font-size: 11px;
  white-space: nowrap;
}
