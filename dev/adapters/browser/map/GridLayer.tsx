import { gridLayer } from "leaflet";
import { useEffect } from "react";
import { useMap } from "react-leaflet";

/** Empty tiles that map.css fills with grid lines, so that the background moves with the map. */
export function GridLayer() {
  const map = useMap();
  useEffect(() => {
    const layer = gridLayer().addTo(map);
    return () => void layer.remove();
  }, [map]);
  return null;
}
