.map.leaflet-container {
  position: absolute;
  inset: 0;
  background: theme('colors.sea');
  font-family: Pretendard-SemiBold, sans-serif;
}

/* Close up, the coarse outlines would put a seafront building in the sea. */
.map.leaflet-container.map-close {
  background: theme('colors.pale');
}

.map-close .leaflet-overlay-pane {
  display: none;
}

.map-grid {
  background:
    linear-gradient(theme('colors.grey-tint') 1px, transparent 1px) 0 0 / 64px 64px,
    linear-gradient(90deg, theme('colors.grey-tint') 1px, transparent 1px) 0 0 / 64px 64px;
}

.map-dot {
  border-radius: 50%;
  background: theme('colors.primary');
  box-shadow:
    0 0 0 3px theme('colors.white'),
    0 0 4px 3px theme('colors.scrim');
}

.map .map-marker {
  display: flex;
  align-items: center;
  justify-content: center;
}

.map-marker span {
  display: grid;
  flex: none;
  place-items: center;
  box-sizing: border-box;
  min-width: 40px;
  min-height: 40px;
  padding: 0 4px;
  border: 2px solid theme('colors.white');
  border-radius: 50%;
  box-shadow: 0 1px 4px theme('colors.scrim');
  font-size: min(0.875rem, 21px);
}

.map-marker .square {
  border-color: theme('colors.primary');
  border-radius: theme('borderRadius.control');
}

.map-marker .flagged {
  box-shadow: 0 0 0 4px theme('colors.red');
}

.map-marker [data-caption]::before {
  content: attr(data-caption);
  position: absolute;
  top: 80%;
  left: 50%;
  translate: -50%;
  padding: 0 4px;
  border: 1px solid theme('colors.outline');
  border-radius: theme('borderRadius.badge');
  background: theme('colors.white');
  color: theme('colors.heading');
  font-size: 12px;
  line-height: 16px;
  white-space: nowrap;
}

.map-marker .flagged::after {
  content: '!';
  position: absolute;
  top: -5px;
  right: -5px;
  width: 16px;
  border: 1.5px solid theme('colors.white');
  border-radius: 50%;
  background: theme('colors.red');
  color: theme('colors.white');
  font-size: 12px;
  line-height: 16px;
  text-align: center;
}

.map .leaflet-control-attribution,
.map .leaflet-control-scale-line {
  background: theme('colors.white');
  color: theme('colors.secondary');
  font-size: 12px;
  text-shadow: none;
}
